/** The first of `nameOf(1)`, `nameOf(2)` and so on that isn't taken. */
export function firstFreeName(
  taken: readonly string[],
  nameOf: (number: number) => string,
): string {
  let number = 1;
  while (taken.includes(nameOf(number))) number++;
  return nameOf(number);
}
