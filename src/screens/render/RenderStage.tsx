import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { VideoPreview } from './VideoPreview';
import type { Playback } from '../../components/playback/usePlayback';
import { VideoFrame } from '../../components/video/VideoFrame';
import { SCENE_SIZES } from '../../stage/scenery/seating';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { space } from '../../ui/theme';
import { useSideways } from '../../ui/useSideways';
import type { RenderRequest } from '../../video/request';
import type { Subject } from '../../video/subject';

/** Of an upright phone's height. The rest leaves room for a choice or two and the main action. */
const TALLEST_SHARE = 0.5;

interface Props {
  subject: Subject;
  request: RenderRequest;
  playback: Playback;
}

/** The preview, as large as the screen allows. A tap plays or pauses it. */
export function RenderStage({ subject, request, playback }: Props) {
  const window = useWindowDimensions();
  const sideways = useSideways();
  const size = SCENE_SIZES[request.aspect];
  const heightAtFullWidth = ((window.width - 2 * space.l) * size.height) / size.width;
  const height = Math.min(heightAtFullWidth, TALLEST_SHARE * window.height);

  return (
    <Pressable
      accessible={false}
      onPress={ignoringDoubleTaps(playback.playing ? playback.pause : playback.play)}
      style={sideways ? styles.beside : { height }}
    >
      {/* Each shape is measured afresh, so that no scene is painted at the last one's size. */}
      <VideoFrame key={request.aspect} aspect={request.aspect}>
        {(width) => (
          <VideoPreview subject={subject} request={request} playback={playback} width={width} />
        )}
      </VideoFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
});
