import type { SkColor } from '@shopify/react-native-skia';

// Exposure doubles at even steps of heat, from barely lit to burnt out.
const LEAST_EXPOSURE = 0.09;
const EXPOSURE_STOPS = 9;

/** Every channel gets a little light, so that any colour burns out to white. */
const STRAY_LIGHT = 0.02;

/**
 * A glow colour as a camera sees it, from 0 (almost dark) to 1 (the flame). Channels fill up one
 * after another, so orange runs from deep red through yellow to white, as fire does.
 */
export function lit(color: SkColor, heat: number, alpha = 1): SkColor {
  const exposure = LEAST_EXPOSURE * 2 ** (EXPOSURE_STOPS * heat);
  return color.map((value, channel) =>
    channel === 3 ? alpha : 1 - Math.exp(-exposure * (value ** 2.2 + STRAY_LIGHT)),
  );
}
