import { drawStage } from './drawStage';
import { createFacePaints, disposeFacePaints } from './facePaints';
import { STAGE } from './layout';
import { onUiThread } from '../../test/support/onUiThread';
import { loadSkia } from '../../tools/node/skia';
import { VISEMES } from '../analysis/types';
import { mouthOf } from '../choreography/mouth';
import { stillPose } from '../choreography/pose';
import { CHARACTERS } from '../show/characters';
import { faceRecord } from '../show/pumpkin';

// The stage is drawn small, with one face that fills a square of 100 pixels on its left.
const SCALE = 1 / 8;
const WIDTH = STAGE.width * SCALE;
const HEIGHT = STAGE.height * SCALE;
const PLACEMENT = { x: 560, y: 540, size: 800, stretch: 1, rotationDeg: 0 };
const BRIGHT = 200;

const { eyeStyle, mouthStyle } = faceRecord.shape;

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

/** Each pixel's brightest channel. */
function drawn({ face, pose, placement, layout, ground = 'black', draw = drawStage } = {}) {
  const surface = skia.Surface.Make(WIDTH, HEIGHT);
  const canvas = surface.getCanvas();
  const facePaints = createFacePaints(skia, [{ ...CHARACTERS.Jack, ...face }]);
  canvas.clear(skia.Color(ground));
  canvas.scale(SCALE, SCALE);
  draw(skia, canvas, {
    facePaints,
    layout: {
      placements: [{ ...PLACEMENT, ...placement }],
      brightness: 1,
      glow: 1,
      mirrored: false,
      ...layout,
    },
    poses: [{ ...stillPose(mouthOf('ah', 0.5)), ...pose }],
  });
  const image = surface.makeImageSnapshot();
  const bytes = image.readPixels();
  disposeFacePaints(facePaints);
  image.dispose();
  surface.dispose();
  const { max } = Math;
  return Array.from({ length: WIDTH * HEIGHT }, (_, at) =>
    max(bytes[4 * at], bytes[4 * at + 1], bytes[4 * at + 2]),
  );
}

/** The box around the pixels that are at least this bright. */
function boxOf(pixels, level = BRIGHT) {
  const lit = [...pixels.keys()].filter((at) => pixels[at] >= level);
  const xs = lit.map((at) => at % WIDTH);
  const [left, right] = [Math.min(...xs), Math.max(...xs) + 1];
  const height = Math.floor(lit.at(-1) / WIDTH) - Math.floor(lit[0] / WIDTH) + 1;
  return { left, right, width: right - left, height };
}

const countOf = (pixels, level) => pixels.filter((pixel) => pixel >= level).length;
const differences = (a, b) => a.filter((pixel, at) => pixel >= BRIGHT !== b[at] >= BRIGHT).length;

/** Further than any act goes, in every direction at once. */
const EXTREMES = [1, -1].flatMap((across) =>
  [1, -1].map((up) => ({
    ...{ turn: 2 * across, slide: 2 * across, smirk: across, tiltDeg: 17 * across },
    ...{ chin: 2 * up, bob: 2 * up, stretch: 2 * up * across, brows: 2, smile: 1, flare: 3 },
    mouth: mouthOf(up * across > 0 ? 'ah' : 'ee', 1),
  })),
);

test.each(eyeStyle.options.map((eyes, index) => [eyes, mouthStyle.options[index]]))(
  'no move takes the light of %s eyes and a %s mouth outside the Align outline',
  (eyes, mouth) => {
    const face = { eyeStyle: eyes, mouthStyle: mouth };
    const [x, y, radius] = [PLACEMENT.x, PLACEMENT.y, PLACEMENT.size / 2].map(
      (unit) => unit * SCALE,
    );
    const outside = (at) =>
      Math.hypot((at % WIDTH) + 0.5 - x, Math.floor(at / WIDTH) + 0.5 - y) > radius;

    const spilled = EXTREMES.flatMap((pose) =>
      drawn({ face, pose }).filter((pixel, at) => pixel > 0 && outside(at)),
    );

    expect(spilled).toEqual([]);
  },
);

test('a sunken candle lights nothing brightly', () => {
  expect(countOf(drawn({ pose: { dim: 0.7 } }), BRIGHT)).toBe(0);
});

test('with the glow off, the rind between the eyes is pure black', () => {
  const betweenEyes = 47 * WIDTH + PLACEMENT.x * SCALE;
  expect(drawn({ layout: { glow: 0 } })[betweenEyes]).toBe(0);
});

test('with the glow off, light stops at the cut-outs', () => {
  const pixels = drawn({ layout: { glow: 0 } });
  expect(boxOf(pixels, 1).width - boxOf(pixels, 60).width).toBeLessThanOrEqual(2);
});

test('a tighter glow lights fewer pixels', () => {
  expect(countOf(drawn({ layout: { glow: 0.4 } }), 1)).toBeLessThan(0.8 * countOf(drawn(), 1));
});

test('half brightness halves the brightest pixel', () => {
  expect(Math.max(...drawn({ layout: { brightness: 0.5 } })) / 255).toBeCloseTo(0.5, 1);
});

test('mirroring moves a face to the other side of the stage', () => {
  expect(boxOf(drawn({ layout: { mirrored: true } })).left).toBe(WIDTH - boxOf(drawn()).right);
});

test('stretching widens a face', () => {
  const { width } = boxOf(drawn({ placement: { stretch: 1.4 } }));
  expect(width / boxOf(drawn()).width).toBeCloseTo(1.4, 1);
});

test('a quarter turn makes a wide face tall', () => {
  const wide = boxOf(drawn({ placement: { stretch: 1.4 } }));
  const turned = boxOf(drawn({ placement: { stretch: 1.4, rotationDeg: 90 } }));
  expect(turned.height / wide.width).toBeCloseTo(1, 1);
});

test('what is already on the canvas shows around a face', () => {
  expect(drawn({ ground: '#000040' }).at(-1)).toBe(0x40);
});

test.each(mouthStyle.options)('the %s mouth makes eight clearly different shapes', (style) => {
  const shapes = VISEMES.map((viseme) =>
    drawn({ face: { mouthStyle: style }, pose: { mouth: mouthOf(viseme, 0.8) } }),
  );
  const gaps = shapes.flatMap((a, index) => shapes.slice(0, index).map((b) => differences(a, b)));
  expect(Math.min(...gaps)).toBeGreaterThan(100);
});

test.each(eyeStyle.options)('a wink shuts one of the %s eyes and leaves the other', (style) => {
  const [open, winking] = [0, 1].map((wink) =>
    drawn({ face: { eyeStyle: style }, pose: { wink } }),
  );
  const onSide = (pixels, side) =>
    pixels.filter((_, at) => Math.sign((at % WIDTH) - PLACEMENT.x * SCALE) === side);

  expect(differences(onSide(open, -1), onSide(winking, -1))).toBeLessThan(5);
  expect(differences(onSide(open, 1), onSide(winking, 1))).toBeGreaterThan(100);
});

test("a phone's UI thread draws the same picture", () => {
  const scene = {
    pose: { mouth: mouthOf('l', 1), watching: [1], dim: 0.2 },
    layout: { brightness: 0.8, mirrored: true },
  };
  expect(drawn({ ...scene, draw: onUiThread(drawStage) })).toEqual(drawn(scene));
});
