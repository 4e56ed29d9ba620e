import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Analysis } from '../../analysis/types';
import type { Look, Shape } from '../../library/records/render';
import type { Show } from '../../library/records/show';
import { colors, radius } from '../../ui/theme';
import type { Range } from '../shared/timeline/range';
import { useAtPlayhead, usePlayhead } from '../shared/timeline/usePlayhead';
import { Transport } from '../shared/Transport';
import { useCues } from '../shared/useCues';
import { useShowPlayback } from '../shared/useShowPlayback';
import { VideoFrame } from '../shared/VideoFrame';
import { VideoPreview } from '../shared/VideoPreview';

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
