import { Gesture } from 'react-native-gesture-handler';

import { adjustByGesture, type Align } from './alignment';
import { scaleOn } from './faceFrames';
import { drag, grab, HANDLE_REACH, release } from './grip';
import { type Size, STAGE } from '../../stage/layout';

/** Small, so that a face can be moved by a hair. */
const DRAG_SLOP = 4;

export function alignGestures(screen: Size, align: Align) {
  const scale = scaleOn(screen);
  const reach = HANDLE_REACH / scale;
  const onStage = (x: number, y: number) => ({
    x: STAGE.width / 2 + (x - screen.width / 2) / scale,
    y: STAGE.height / 2 + (y - screen.height / 2) / scale,
  });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => align((now) => release(grab(now, onStage(x, y), 0))));

  const pan = Gesture.Pan()
    .withTestId('align-pan')
    .runOnJS(true)
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
      // Two fingers work on the chosen face wherever they land.
      if (numberOfPointers > 1) return;
      align((now) => grab(now, onStage(x - translationX, y - translationY), reach));
    })
    .onChange(({ x, y, changeX, changeY }) =>
      align((now) => drag(now, onStage(x, y), { x: changeX / scale, y: changeY / scale })),
    )
    .onEnd(() => align(release));

  const pinch = Gesture.Pinch()
    .withTestId('align-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      align((now) => adjustByGesture(now, { wider: scaleChange, taller: scaleChange })),
    )
    .onEnd(() => align(release));

  const twist = Gesture.Rotation()
    .withTestId('align-twist')
    .runOnJS(true)
    .onChange(({ rotationChange }) =>
      align((now) => adjustByGesture(now, { clockwiseDeg: (rotationChange * 180) / Math.PI })),
    )
    .onEnd(() => align(release));

  return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch, twist));
}
