import { assert } from 'chai';

/** Checks by name. Jest runs them on the stand-ins, and Check this phone on the real services. */
export type Contract<Subject> = Record<string, (subject: Subject) => Promise<void>>;

// A phone's storage holds a library, so checks keep to these folders, which start empty.
export const SCRATCH = 'check';
export const SCRATCH_CACHE = 'cache/check';

export async function assertRejects(call: Promise<unknown>): Promise<void> {
  const [{ status }] = await Promise.allSettled([call]);
  assert.strictEqual(status, 'rejected');
}
