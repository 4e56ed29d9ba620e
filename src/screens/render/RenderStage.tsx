import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Analysis } from '../../analysis/types';
import { useShowPlayback } from '../../components/playback/useShowPlayback';
import type { Range } from '../../components/timeline/range';
import { Transport } from '../../components/timeline/Transport';
import { useCues } from '../../components/timeline/useCues';
import { useAtPlayhead, usePlayhead } from '../../components/timeline/usePlayhead';
import { VideoFrame } from '../../components/video/VideoFrame';
import { VideoPreview } from '../../components/video/VideoPreview';
import type { Look, Aspect } from '../../show/render';
import type { Show } from '../../show/show';
import { colors, radius } from '../../ui/theme';

interface Props {
  show: Show;
  analysis: Analysis;
  look: Look;
  aspect: Aspect;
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
        <VideoFrame aspect={video.aspect}>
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
