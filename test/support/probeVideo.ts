import { execFileSync } from 'node:child_process';

const run = (program, file, args) =>
  execFileSync(program, ['-v', 'error', '-i', file, ...args], { maxBuffer: Infinity });

/** What ffprobe says of a file's picture and sound. */
export function probeVideo(file) {
  const { streams } = JSON.parse(run('ffprobe', file, ['-show_streams', '-of', 'json']));
  const ofType = (type) => streams.find((stream) => stream.codec_type === type);
  return { picture: ofType('video'), sound: ofType('audio') };
}

/** The brightest pixel, from 0 to 255, in a part of the first frame given in shares of its size. */
export function brightestIn(file, { x, y, width, height }) {
  const crop = `crop=iw*${width}:ih*${height}:iw*${x}:ih*${y},format=gray`;
  const pixels = run('ffmpeg', file, ['-frames:v', '1', '-vf', crop, '-f', 'rawvideo', '-']);
  return pixels.reduce((brightest, pixel) => Math.max(brightest, pixel));
}

/** For the projector look, where the watermark's corner is otherwise black. */
export const hasWatermark = (file) =>
  brightestIn(file, { x: 0.8, y: 0.9, width: 0.2, height: 0.1 }) > 128;

/** When each frame that is mostly white is shown. */
export function flashTimesMs(file) {
  const filter =
    'signalstats,metadata=print:key=lavfi.signalstats.YAVG:value=128:function=greater:file=-';
  const report = run('ffmpeg', file, ['-copyts', '-an', '-vf', filter, '-f', 'null', '-']);
  return [...String(report).matchAll(/pts_time:([\d.]+)/g)].map(([, seconds]) => seconds * 1000);
}

/** When each silence is broken, or the sound ends. */
export function soundTimesMs(file) {
  const filter = 'silencedetect=noise=0.1:duration=0.1,ametadata=print:file=-';
  const report = run('ffmpeg', file, ['-copyts', '-vn', '-af', filter, '-f', 'null', '-']);
  return [...String(report).matchAll(/silence_end=([\d.]+)/g)].map(([, seconds]) => seconds * 1000);
}
