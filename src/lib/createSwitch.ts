/** A switch for something that runs until the function that `start` returns is called. */
export function createSwitch(start: () => () => void): (on: boolean) => void {
  let stop: (() => void) | undefined;
  return (on) => {
    if (on) {
      stop ??= start();
    } else {
      stop?.();
      stop = undefined;
    }
  };
}
