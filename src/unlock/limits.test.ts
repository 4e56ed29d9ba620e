import { videoLimits } from './limits';

test('a free video is at most 45 seconds of 720p, with a watermark', () => {
  expect(videoLimits(false)).toEqual({
    maxDurationMs: 45_000,
    maxResolution: 720,
    watermark: true,
  });
});

test('the full version makes 1080p videos of any length, with no watermark', () => {
  expect(videoLimits(true)).toEqual({
    maxDurationMs: Infinity,
    maxResolution: 1080,
    watermark: false,
  });
});
