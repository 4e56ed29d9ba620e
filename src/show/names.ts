import { MAX_NAME_LENGTH } from './show';
import { firstFreeName } from '../lib/firstFreeName';

const EXTENSION = /\.([a-z][a-z0-9]{1,3})$/i;
const COPY_SUFFIX = / copy( \d+)?$/;
/** At three bytes a character, this stays under the 255 that file systems allow. */
const MAX_FILE_NAME_LENGTH = 75;

/** A file name's extension, safe to use in a path. iOS tells formats apart by it. */
export function extensionOf(fileName: string): string {
  return EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? 'bin';
}

export function titleOf(fileName: string): string {
  return tidy(fileName.replace(EXTENSION, '').replaceAll('_', ' ')) || 'Untitled song';
}

/** A title as the name of a file to share, without what a file system or a URI might refuse. */
export function fileNameOf(title: string, extension: string): string {
  const name = showName(title.replace(/[^\p{L}\p{M}\p{N}'()&,!-]/gu, ' '), MAX_FILE_NAME_LENGTH);
  return `${name || 'Untitled song'}.${extension}`;
}

/** One line of at most `length` characters, never cut inside an emoji's surrogate pair. */
export function showName(text: string, length = MAX_NAME_LENGTH): string {
  return tidy(text)
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** "Name copy", then "Name copy 2", and so on. */
export function copyName(name: string, takenNames: string[]): string {
  const original = name.replace(COPY_SUFFIX, '');
  return firstFreeName(takenNames, (number) => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    return showName(original, MAX_NAME_LENGTH - suffix.length) + suffix;
  });
}

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
