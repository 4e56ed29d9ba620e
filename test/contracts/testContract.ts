/** Makes a test of each of a contract's checks. `open` gives it fresh services. */
export function testContract(contract, open) {
  test.each(Object.entries(contract))('%s', async (_, check) => check(await open()));
}
