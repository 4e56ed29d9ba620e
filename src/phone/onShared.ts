import { Paths } from 'expo-file-system';
// Its hook and its "resolved" payloads fetch a shared link, which the privacy statement rules out.
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import { incomingFile, isContentUri } from './incomingFile';
import { oneAtATime } from '../lib/oneAtATime';
import type { Shared } from '../services/picker';

/** On Android, a `file:` URI from another app could name one of this app's own files. */
const isFile = (uri: string) =>
  Platform.OS === 'ios' ? uri.startsWith('file:') : isContentUri(uri);

/** iOS puts its copy for Open in there. */
const isOpenedFile = (url: string) =>
  isFile(url) && (isContentUri(url) || /[/-]Inbox\/[^/]+$/.test(url));

/** Many content URIs end in a number or an id, and not in the file's name. */
const fileFrom = (uri: string) => incomingFile(uri, Paths.extname(uri) ? Paths.basename(uri) : '');

export function onShared(listener: (shared: Shared) => void): void {
  const inTurn = oneAtATime();
  let launchUrl: string | null = null;

  function takeOpenIn(url: string | null) {
    if (url && isOpenedFile(url)) listener({ kind: 'files', files: [fileFrom(url)] });
  }

  // Android can launch the app anew in the same JavaScript, and then sends no event.
  async function takeLaunchUrl() {
    const url = await Linking.getInitialURL();
    if (url !== launchUrl) takeOpenIn(url);
    launchUrl = url;
  }

  async function takeShare() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    const files = payloads
      .filter(
        ({ shareType, value }) => shareType !== 'text' && shareType !== 'url' && isFile(value),
      )
      .map(({ value }) => fileFrom(value));
    // Clearing deletes iOS's copies, so they must have moved.
    if (Platform.OS === 'ios') await Promise.allSettled(files.map((file) => file.copy()));
    clearSharedPayloads();
    listener(files.length > 0 ? { kind: 'files', files } : { kind: 'text' });
  }

  function takeWhatWaits() {
    inTurn(takeShare).catch(console.warn);
    inTurn(takeLaunchUrl).catch(console.warn);
  }

  Linking.addEventListener('url', ({ url }) => {
    takeOpenIn(url);
    takeWhatWaits();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') takeWhatWaits();
  });
  takeWhatWaits();
}
