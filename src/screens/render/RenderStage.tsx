import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../components/app/useApp';
import { usePlayback } from '../../components/playback/usePlayback';
import type { Range } from '../../components/timeline/range';
import { Transport } from '../../components/timeline/Transport';
import { useAtPlayhead, usePlayhead } from '../../components/timeline/usePlayhead';
import { VideoFrame } from '../../components/video/VideoFrame';
import { VideoPreview } from '../../components/video/VideoPreview';
import type { ScoredShow } from '../../playback/showOnStage';
import type { Look, Aspect } from '../../show/render';
import { colors, radius } from '../../ui/theme';

interface Props extends ScoredShow {
  look: Look;
  aspect: Aspect;
  range: Range;
}

/** Plays the chosen range as the video will show it, over the timeline that chooses it. */
export function RenderStage({ range, analysis, cues, ...video }: Props) {
  const playback = usePlayback(useApp().performance);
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
      <Transport playback={playback} analysis={analysis} cues={cues} range={range} />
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
