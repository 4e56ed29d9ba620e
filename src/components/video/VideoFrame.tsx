import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Aspect } from '../../show/render';
import { SCENE_SIZES } from '../../stage/scenery/seating';
import { colors, radius } from '../../ui/theme';

interface Props {
  aspect: Aspect;
  children: (width: number) => ReactNode;
}

/** The largest picture of a video's aspect that fits in its parent. */
export function VideoFrame({ aspect, children }: Props) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const aspectRatio = SCENE_SIZES[aspect].width / SCENE_SIZES[aspect].height;
  const width = Math.round(Math.min(room.width, room.height * aspectRatio));

  return (
    <View
      testID="video-frame"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 0 && <View style={[styles.picture, { width, aspectRatio }]}>{children(width)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: colors.stage,
  },
});
