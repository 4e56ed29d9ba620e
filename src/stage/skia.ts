import type {
  BlendMode,
  BlurStyle,
  ClipOp,
  FilterMode,
  ImageFormat,
  PaintStyle,
  PathVerb,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

/** Handed in, so that the same drawing runs on a phone and on Node. */
export type SkiaApi = typeof Skia;

// Importing Skia's enums would load React Native. The types check each value against them.
export const MOVE: PathVerb.Move = 0;
export const LINE: PathVerb.Line = 1;
export const CLOSE: PathVerb.Close = 5;
export const STROKE: PaintStyle.Stroke = 1;
export const CLAMP: TileMode.Clamp = 0;
export const MIRROR: TileMode.Mirror = 2;
export const SMOOTH: FilterMode.Linear = 1;
export const INTERSECT: ClipOp.Intersect = 1;
export const NORMAL_BLUR: BlurStyle.Normal = 0;
export const MODULATE: BlendMode.Modulate = 13;
export const TRIANGLES: VertexMode.Triangles = 0;
export const TRIANGLE_STRIP: VertexMode.TriangleStrip = 1;
export const JPEG: ImageFormat.JPEG = 3;
export const PNG: ImageFormat.PNG = 4;
