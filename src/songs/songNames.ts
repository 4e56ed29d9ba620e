import type { FileFacts } from './inspectFile';
import { firstFreeName } from '../lib/firstFreeName';
import { showName, titleOf } from '../show/names';

const MAX_TAG_LENGTH = 200;

/** What cameras, chats and pickers name a file: "IMG 4821", "AUD-20261030-WA0007", "1000012345". */
const MACHINE_MADE = [
  /^(IMG|VID|PXL|MOV|AUD|PTT)[- ]\d{4}[-\d ]*(WA\d+|\.TS)?$/,
  /^[\d ]{8,}$/,
  /^[-\da-f]{32,}$/i,
];

function titleWithoutTags(fileName: string, isSoundOnly: boolean, taken: string[]): string {
  const title = titleOf(fileName);
  const saysSomething = fileName !== '' && !MACHINE_MADE.some((form) => form.test(title));
  const kind = isSoundOnly ? 'Recording' : 'Video';
  return saysSomething ? title : firstFreeName(taken, (number) => `${kind} ${number}`);
}

/** From a file's tags, or else its name, or else a number that no other song has. */
export function namesOf(
  fileName: string,
  { title = '', artist = '', isSoundOnly }: Pick<FileFacts, 'title' | 'artist' | 'isSoundOnly'>,
  takenTitles: string[],
) {
  return {
    title: showName(title, MAX_TAG_LENGTH) || titleWithoutTags(fileName, isSoundOnly, takenTitles),
    artist: showName(artist, MAX_TAG_LENGTH) || undefined,
  };
}
