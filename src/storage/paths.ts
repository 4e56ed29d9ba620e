/** Where everything lives in app storage. A folder or file is named by its owner's id. */

export const SONGS_FOLDER = 'songs';
export const VIDEOS_FOLDER = 'videos';
/** Stands for a show's id in the path of a video of the night. */
export const NIGHT_VIDEOS = 'night';
/** What can be made again from a song, and so stays out of backups. */
export const SONG_CACHE_FOLDER = 'cache/songs';
/** Scratch files of a running job. Emptied at launch. */
export const WORK_FOLDER = 'cache/work';
/** The files of unreadable libraries, until the user brings them back or deletes them. */
export const KEPT_FOLDER = 'kept';

export const songFolder = (songId: string) => `${SONGS_FOLDER}/${songId}`;
export const songCacheFolder = (songId: string) => `${SONG_CACHE_FOLDER}/${songId}`;
export const videoFolder = (showId: string) => `${VIDEOS_FOLDER}/${showId}`;
export const workPath = (name: string) => `${WORK_FOLDER}/${name}`;
export const keptPath = (path: string) => `${KEPT_FOLDER}/${path}`;

export const sourcePath = (songId: string, extension: string) =>
  `${songFolder(songId)}/source.${extension}`;
export const voicePath = (songId: string) => `${songFolder(songId)}/voice.wav`;
export const vocalsPath = (songId: string) => `${songCacheFolder(songId)}/vocals.wav`;
export const accompanimentPath = (songId: string) => `${songCacheFolder(songId)}/accompaniment.wav`;
export const trackPath = (songId: string) => `${songFolder(songId)}/mouths.track`;
export const decodedPath = (songId: string) => `${songCacheFolder(songId)}/decoded.wav`;
export const photoPath = (showId: string) => `${videoFolder(showId)}/photo.jpg`;
