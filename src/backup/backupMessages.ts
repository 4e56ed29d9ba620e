import type { BroughtBack } from './oldLibrary';
import type { Opened } from './openBackup';
import { formatBytes } from '../lib/formatBytes';

const sentences = (...parts: (string | false)[]) => parts.filter(Boolean).join(' ');

const wasOrWere = (count: number, noun: string) =>
  count === 1 ? `1 ${noun} was` : `${count} ${noun}s were`;

export function openedMessage({ contents, added, fileCount }: Opened) {
  const [first] = added.shows;
  const hereCount = contents.shows.length - added.shows.length;
  if (!first && !added.porch && !added.playlist && fileCount === 0) {
    return {
      title: 'Already here',
      text: 'Your library has every show in this file, so nothing was added or changed.',
    };
  }
  const idsInFile = new Set(contents.shows.map(({ show }) => show.id));
  const besideCount = added.shows.filter(({ show }) => !idsInFile.has(show.id)).length;
  const text = sentences(
    added.shows.length === 1 && `“${first?.show.name}” was added.`,
    added.shows.length > 1 && `${added.shows.length} shows were added.`,
    besideCount > 0 &&
      `${wasOrWere(besideCount, 'show')} here in another version, so you now have both.`,
    hereCount > 0 && `${wasOrWere(hereCount, 'show')} here already.`,
    !first && fileCount > 0 && 'Missing song files are back.',
    added.playlist !== null && 'The playlist came along.',
    added.porch !== null && 'The porch is set up as it was.',
    added.porch === null && contents.porch !== null && 'Your own porch stays as it is.',
  );
  return { title: 'Added to your library', text };
}

export function broughtBackMessage({ showCount, songCount, bytesLeft, isNewer }: BroughtBack) {
  const text = sentences(
    showCount > 0 && `${wasOrWere(showCount, 'show')} brought back.`,
    songCount > 0 &&
      `${wasOrWere(songCount, 'song')} brought back without faces or lyrics, which couldn't be read.`,
    showCount + songCount === 0 && 'No more shows were found.',
    isNewer &&
      'A newer version of the app saved its shows. Update the app, then bring it back again.',
    bytesLeft > 0 &&
      `${formatBytes(bytesLeft)} of videos or other files couldn't be brought back. You can delete them in Settings.`,
  );
  return { title: showCount + songCount > 0 ? 'Brought back' : 'Nothing new', text };
}
