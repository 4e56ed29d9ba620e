import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { alignGestures } from './alignGestures';
import type { Align, Alignment } from './alignment';
import { framesOf, scaleOn } from './faceFrames';
import { FaceOutline } from './FaceOutline';
import { type Size, STAGE } from '../../stage/layout';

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
