import type { IAudioMetadata, IOptions } from 'music-metadata';
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
} from 'strtok3/core';

import { createUiBreaks } from '../lib/uiBreaks';
import type { Files } from '../services/files';

/** More than the longest song's frames. It ends the count of a long recording's, which has no index. */
const MAX_BYTES_READ = 64_000_000;

/** Lets music-metadata read just the ranges that it needs. */
class FileTokenizer extends AbstractRandomAccessTokenizer {
  private bytesRead = 0;
  private readonly breaks = createUiBreaks();

  constructor(
    private readonly files: Files,
    private readonly path: string,
    readonly fileInfo: { size: number },
  ) {
    super();
  }

  protected async readAt(target: Uint8Array, options: INormalizedReadChunkOptions) {
    const { position: offset, length, mayBeLess } = options;
    this.bytesRead += length;
    if (this.bytesRead > MAX_BYTES_READ) throw new EndOfStreamError();
    if (this.breaks.isDue()) await this.breaks.take();
    const bytes = await this.files.read(this.path, { offset, length });
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}

/**
 * A file's format and tags, going by its contents alone. After any failure it gives what could be
 * read, since only the decoder can tell that a file won't play.
 */
export async function parseMetadata(
  files: Files,
  path: string,
  options: Pick<IOptions, 'estimateDuration'>,
): Promise<IAudioMetadata | undefined> {
  const tokenizer = new FileTokenizer(files, path, { size: (await files.sizeOf(path)) ?? 0 });
  let readSoFar: IAudioMetadata | undefined;
  try {
    // It is large, and most launches import nothing.
    const { parseFromTokenizer } = await import('music-metadata');
    return await parseFromTokenizer(tokenizer, {
      ...options,
      duration: true,
      skipCovers: true,
      observer: ({ metadata }) => (readSoFar = metadata),
    });
  } catch {
    return readSoFar;
  }
}
