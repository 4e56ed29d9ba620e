import type { SkColor } from '@shopify/react-native-skia';

// Exposure doubles at even steps of heat, from barely lit to burnt out.
const LEAST_EXPOSURE = 0.09;
const EXPOSURE_STOPS = 10;

/** A little of the flame's own red, green and blue gets into every color. */
const FIRELIGHT = [0.05, 0.028, 0.014];

/**
 * A glow color as a camera sees it, from 0 (almost dark) to 1 (the flame). Channels fill up one
 * after another, so orange runs from deep red through gold to white, as fire does.
 */
export function lit(color: SkColor, heat: number, alpha = 1): SkColor {
  const exposure = LEAST_EXPOSURE * 2 ** (EXPOSURE_STOPS * heat);
  const channels = FIRELIGHT.map((fire, channel) => {
    const light = exposure * ((color[channel] ?? 0) ** 2.6 + fire);
    return 1 - (1 + light / 4) ** -4;
  });
  return Float32Array.of(...channels, alpha);
}

/** A color to multiply by. It darkens toward red, since a gray shadow on yellow looks green. */
export function shade(level: number, alpha = 1): SkColor {
  'worklet';
  return Float32Array.of(level ** 0.4, level, level ** 1.5, alpha);
}
