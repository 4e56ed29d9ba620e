import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Analysis } from '../../analysis/types';
import type { Look, Shape } from '../../library/records/render';
import type { Show } from '../../library/records/show';
import { colors, radius } from '../../ui/theme';
import type { Range } from '../common/timeline/range';
import { useAtPlayhead, usePlayhead } from '../common/timeline/usePlayhead';
import { Transport } from '../common/timeline/Transport';
import { useCues } from '../common/timeline/useCues';
import { useShowPlayback } from '../common/playback/useShowPlayback';
import { VideoFrame } from '../common/video/VideoFrame';
import { VideoPreview } from '../common/video/VideoPreview';

interface Props {
  show: Show;
  analysis: Analysis;
  look: Look;
  shape: Shape;
  range: Range;
}

/** Plays the chosen range as the video will show it, over the timeline that chooses it. */
export function RenderStage({ range, ...video }: Props) {
  const playback = useShowPlayback(video.show);
  const cues = useCues(video.show, video.analysis);
  const tMs = usePlayhead(playback);

  const { playing, pause, seek } = playback;
  const { startMs, endMs } = range;
  const hasPlayedOut = useAtPlayhead(playback, (positionMs) => playing && positionMs >= endMs);
  useEffect(() => seek(startMs), [seek, startMs]);
  useEffect(() => {
    if (!hasPlayedOut) return;
    pause();
    seek(startMs);
  }, [hasPlayedOut, pause, seek, startMs]);

  return (
    <>
      <View style={styles.preview}>
        <VideoFrame shape={video.shape}>
          {(width) => <VideoPreview {...video} tMs={tMs} width={width} />}
        </VideoFrame>
      </View>
      <Transport playback={playback} analysis={video.analysis} cues={cues} range={range} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.large,
    backgroundColor: colors.porch,
  },
});
