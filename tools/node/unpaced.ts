import type { Pacer } from '../../src/video/pacer';

const checkpoint = async () => {};

/** A command has no taps to answer and no background to go to. */
export const unpaced: Pacer = { checkpoint, inForeground: (step) => step(checkpoint) };
