/** Where everything lives in app storage. A folder or file is named by its owner's id. */

export const SONGS_FOLDER = 'songs';
export const VIDEOS_FOLDER = 'videos';
/** Songs decoded to WAV, which can be made again. */
export const DECODED_FOLDER = 'cache/decoded';
/** Scratch files of a running job. Emptied at launch. */
export const WORK_FOLDER = 'cache/work';
/** The files of libraries that could not be read. Nothing here is ever removed. */
export const KEPT_FOLDER = 'kept';

export const songFolder = (songId: string) => `${SONGS_FOLDER}/${songId}`;
export const videoFolder = (showId: string) => `${VIDEOS_FOLDER}/${showId}`;
export const workPath = (name: string) => `${WORK_FOLDER}/${name}`;

export const sourcePath = (songId: string, extension: string) =>
  `${songFolder(songId)}/source.${extension}`;
export const voicePath = (songId: string) => `${songFolder(songId)}/voice.wav`;
export const vocalsPath = (songId: string) => `${songFolder(songId)}/vocals.wav`;
export const accompanimentPath = (songId: string) => `${songFolder(songId)}/accompaniment.wav`;
export const trackPath = (songId: string) => `${songFolder(songId)}/mouths.track`;
export const decodedPath = (songId: string) => `${DECODED_FOLDER}/${songId}.wav`;
