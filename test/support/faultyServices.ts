import { createNodeEncoder } from '../../tools/node/encoder';

const NEVER = new Promise(() => {});

/**
 * Wraps services so that a fault strikes at the write chosen with `strikeAfter`, and lasts.
 * After a 'kill' no write returns, and the one that was struck is left half done.
 * On a 'full disk' every write that needs space throws.
 */
export function withFault(services, fault) {
  const { files, decoder, database, video } = services;
  const openWriters = new Set();
  const started = [];
  let writes = 0;
  let faultAt = Infinity;
  let onKilled;
  const killed = new Promise((resolve) => (onKilled = resolve));

  async function write(whole, { half = async () => {}, needsSpace = true } = {}) {
    const number = writes++;
    if (number < faultAt || (fault === 'full disk' && !needsSpace)) {
      started.push(whole());
      return started.at(-1);
    }
    if (number === faultAt) await half();
    if (fault === 'full disk') throw new Error('No space left on device');
    if (number === faultAt) onKilled();
    return NEVER;
  }

  async function create(path) {
    const writer = await files.create(path);
    openWriters.add(writer);
    return {
      append: (bytes) =>
        write(() => writer.append(bytes), {
          half: () => writer.append(bytes.subarray(0, bytes.length / 2)),
        }),
      overwrite: (offset, bytes) => write(() => writer.overwrite(offset, bytes)),
      close: () => writer.close(),
    };
  }

  async function removeFirstIn(folder) {
    const [first] = await files.list(folder).catch(() => []);
    if (first) await files.remove(first);
  }

  const hasStruck = () => writes > faultAt;
  const faultyFiles = {
    ...files,
    create: (path) => write(() => create(path)),
    move: (from, to) => write(() => files.move(from, to)),
    remove: (path) =>
      write(() => files.remove(path), { half: () => removeFirstIn(path), needsSpace: false }),
    freeBytes: async () => (hasStruck() ? 0 : files.freeBytes()),
  };

  return {
    services: {
      ...services,
      files: faultyFiles,
      video: { ...video, encoder: createNodeEncoder(video.root, faultyFiles) },
      decoder: {
        ...decoder,
        decodeToWav: (from, to) =>
          write(() => decoder.decodeToWav(from, to), { half: () => create(`${to}.part`) }),
      },
      database: {
        ...database,
        persisterFor: (store, onError) =>
          database.persisterFor(store, onError, () => write(async () => {})),
      },
    },
    killed,
    hasStruck,
    strikeAfter: (goodWrites) => void (faultAt = writes + goodWrites),
    /** Lets go of files, as the system does when an app ends. */
    async end() {
      await Promise.allSettled(started);
      await Promise.allSettled([...openWriters].map((writer) => writer.close()));
    },
  };
}
