import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { BackToLines } from './BackToLines';
import { LYRICS_HELP } from './help';
import type { TimelineProps } from '../../components/timeline/Timeline';
import { Transport } from '../../components/timeline/Transport';
import { SAME_TIME_MS } from '../../lyrics/lines';
import type { LyricsSource } from '../../lyrics/lyricsFile';
import { readStanzas } from '../../lyrics/readStanzas';
import { tappedLyrics } from '../../lyrics/tappedLyrics';
import { clockNow, positionAt } from '../../playback/clock';
import type { Lyrics } from '../../show/direction';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { QuietText } from '../../ui/QuietText';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';

/** A tap that is taken back rewinds the song to this long before it. */
const RUN_UP_MS = 3000;

interface Props extends Omit<TimelineProps, 'range'> {
  source: LyricsSource;
  onDone: (lyrics: Lyrics) => void;
  onBack: () => void;
}

/** Times words that the app can't: the user taps as each line starts. */
export function TapAlong({ source, onDone, onBack, ...timeline }: Props) {
  const { playback } = timeline;
  const lines = useMemo(() => readStanzas(source.text).flat(), [source]);
  const [tapsMs, setTapsMs] = useState<number[]>([]);
  const due = lines[tapsMs.length];
  const lastTapMs = tapsMs.at(-1) ?? -Infinity;
  const save = () => onDone(tappedLyrics(source.name, lines, tapsMs));

  function tap() {
    // The faces' clock, which waits for a slow speaker just as the listener does.
    const heardMs = Math.round(Math.max(0, positionAt(playback.clock.get(), clockNow())));
    if (heardMs >= lastTapMs + SAME_TIME_MS) setTapsMs([...tapsMs, heardMs]);
  }

  function play() {
    if (playback.positionMs() < lastTapMs) playback.seek(lastTapMs);
    playback.play();
  }

  function undo() {
    playback.seek(Math.max(0, lastTapMs - RUN_UP_MS));
    setTapsMs(tapsMs.slice(0, -1));
  }

  function mainAction() {
    if (!due) return { label: 'Save', onPress: save };
    if (!playback.playing) return { icon: 'play', label: 'Play the song', onPress: play };
    return { icon: 'gesture-tap', label: 'It starts now', onPress: tap };
  }

  const isStarted = tapsMs.length > 0;
  const actions = (
    <>
      <RoundButton repeats icon="undo" label="Undo a tap" disabled={!isStarted} onPress={undo} />
      <HelpButton topic={LYRICS_HELP.tapAlong} />
    </>
  );
  return (
    <Screen
      title="Tap along"
      actions={actions}
      stage={<Transport {...timeline} />}
      footer={<ActionButton emphasis="main" {...mainAction()} />}
    >
      <QuietText variant="labelLarge">
        {due
          ? `Tap as line ${tapsMs.length + 1} of ${lines.length} starts`
          : 'Every line is timed.'}
      </QuietText>
      <Text variant="headlineSmall" accessibilityLiveRegion="polite">
        {due?.text}
      </Text>
      <QuietText variant="bodyLarge" style={styles.coming}>
        {lines
          .slice(tapsMs.length + 1, tapsMs.length + 4)
          .map((line) => line.text)
          .join('\n')}
      </QuietText>
      {isStarted && due && !playback.playing && (
        <ActionButton label="Save the lines so far" onPress={save} />
      )}
      <BackToLines question={isStarted ? 'Discard your taps?' : null} onBack={onBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  coming: { flexGrow: 1 },
});
