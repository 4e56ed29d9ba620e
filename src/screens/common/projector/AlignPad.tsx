import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type Size, STAGE } from '../../../stage/layout';
import { TOUCH_SIZE } from '../../../ui/theme';
import { adjust, type Align, type Alignment } from './alignment';
import { FaceOutline } from './FaceOutline';
import { drag, framesOf, grab, release } from './grip';

/** Small, so that a face can be moved by a hair. */
const DRAG_SLOP = 4;

const scaleOn = ({ width, height }: Size) => Math.min(width / STAGE.width, height / STAGE.height);

function alignGestures(screen: Size, align: Align) {
  const scale = scaleOn(screen);
  const reach = TOUCH_SIZE / 2 / scale;
  const onStage = (x: number, y: number) => ({
    x: STAGE.width / 2 + (x - screen.width / 2) / scale,
    y: STAGE.height / 2 + (y - screen.height / 2) / scale,
  });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => align((now) => grab(now, onStage(x, y), 0)));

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
      align((now) => adjust(now, { wider: scaleChange, taller: scaleChange }, 'gesture')),
    )
    .onEnd(() => align(release));

  const twist = Gesture.Rotation()
    .withTestId('align-twist')
    .runOnJS(true)
    .onChange(({ rotationChange }) =>
      align((now) => adjust(now, { clockwiseDeg: (rotationChange * 180) / Math.PI }, 'gesture')),
    )
    .onEnd(() => align(release));

  return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch, twist));
}

/** Covers a full-screen stage with the faces' outlines, and takes the fingers that move them. */
export function AlignPad({ alignment, align }: { alignment: Alignment; align: Align }) {
  const [screen, setScreen] = useState<Size>();
  const gestures = useMemo(() => alignGestures(screen ?? STAGE, align), [screen, align]);
  const scale = screen ? scaleOn(screen) : 0;

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.pad]}
        onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
      >
        {screen && (
          <View aria-hidden style={{ width: STAGE.width * scale, height: STAGE.height * scale }}>
            {framesOf(alignment.layout).map((frame, index) => (
              <FaceOutline
                key={index}
                pumpkin={index + 1}
                frame={frame}
                scale={scale}
                chosen={index + 1 === alignment.pumpkin}
              />
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'center' },
});
