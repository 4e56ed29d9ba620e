import type { SkRect } from '@shopify/react-native-skia';

import type { TimedLine } from '../lyrics/timedLines';
import type { Layout } from '../show/layout';
import type { Pumpkin } from '../show/pumpkin';
import type { Aspect, VideoStyle } from '../show/render';
import { SCENE_SIZES, seatPumpkins } from '../stage/scenery/seating';
import { settingFor } from '../stage/scenery/setting';

/** All that is in a video's picture. */
export interface SceneOptions extends Pick<VideoStyle, 'look' | 'aspect' | 'title' | 'names'> {
  pumpkins: Pumpkin[];
  /** Where the porch puts the faces, if there is one. */
  aligned: Layout | null;
  /** To be captioned. */
  lines: TimedLine[];
}

/** Where words go, and the size that they have unless they need a smaller one. */
export type TextBox = SkRect & { fontSize: number };

/** Social apps lay their own buttons and words outside these, most of all on a tall video. */
const TEXT_BOXES: Record<Aspect, { title: TextBox; caption: TextBox }> = {
  landscape: {
    title: { x: 340, y: 90, width: 1240, height: 160, fontSize: 112 },
    caption: { x: 200, y: 880, width: 1520, height: 92, fontSize: 60 },
  },
  square: {
    title: { x: 90, y: 112, width: 900, height: 150, fontSize: 92 },
    caption: { x: 70, y: 856, width: 940, height: 116, fontSize: 52 },
  },
  portrait: {
    title: { x: 130, y: 250, width: 820, height: 240, fontSize: 104 },
    caption: { x: 130, y: 1366, width: 820, height: 170, fontSize: 60 },
  },
};

/** The shares of the height that pumpkins fill, wide and close up. A close-up may crop a stem. */
const BANDS = {
  landscape: { wide: { top: 0.2, bottom: 0.875 }, close: { top: -0.07, bottom: 0.97 } },
  square: { wide: { top: 0.22, bottom: 0.88 }, close: { top: 0.04, bottom: 0.96 } },
  portrait: { wide: { top: 0.2, bottom: 0.76 }, close: { top: 0.16, bottom: 0.8 } },
};

/** Pumpkins in front of a photo keep to this share of the height, to leave it in view. */
const BELOW_A_PHOTO = 0.28;

/** Room for a name between a pumpkin and the captions. */
const ABOVE_CAPTIONS = 44;

/** Shares the picture among the title, the pumpkins and the captions. */
export function compose({ look, aspect, title, pumpkins, lines }: SceneOptions) {
  const size = SCENE_SIZES[aspect];
  const boxes = TEXT_BOXES[aspect];
  const { wide, close } = BANDS[aspect];
  const titleBottom = title ? boxes.title.y + boxes.title.height : 0;
  const captionTop = lines.length > 0 ? boxes.caption.y : Infinity;

  const bottom = Math.min(wide.bottom * size.height, captionTop - ABOVE_CAPTIONS);
  const top =
    look === 'photo'
      ? bottom - BELOW_A_PHOTO * size.height
      : Math.max(wide.top * size.height, titleBottom);
  const scales = pumpkins.map(({ scale }) => scale);
  return {
    size,
    boxes,
    setting: settingFor(aspect, seatPumpkins(aspect, scales, { top, bottom }), titleBottom),
    closeUpBand: {
      top: close.top * size.height,
      bottom: Math.min(close.bottom * size.height, captionTop),
    },
  };
}
