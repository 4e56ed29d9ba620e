import { KARAOKE_HELP } from './help';
import type { KaraokeView } from './karaokeView';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { describeAnalysis } from '../../components/show/describeAnalysis';
import { useAnalysisStatus } from '../../components/show/useAnalysisStatus';
import type { PartySong } from '../../karaoke/party/songQueue';
import { isUnderWay } from '../../songs/analysisQueue';
import { ActionButton } from '../../ui/ActionButton';
import { Note } from '../../ui/Note';
import { CaptionedProgress } from '../../ui/ProgressLine';
import { SliderField } from '../../ui/SliderField';
import { StepperField } from '../../ui/StepperField';

export const PREPARING = 'Taking the singer out…';

/** Half an octave each way reaches every key. */
const MAX_KEY_CHANGE = 6;

function formatKey(semitones: number): string {
  if (semitones === 0) return '0';
  return semitones > 0 ? `+${semitones}` : `−${-semitones}`;
}

function formatLevel(percent: number): string {
  if (percent === 0) return 'Off';
  return percent === 100 ? 'Full' : `${percent}%`;
}

/** The backing's one setting, or what stands in its way. */
export function BackingField({
  song,
  askFirst,
}: Pick<KaraokeView, 'askFirst'> & { song: PartySong }) {
  const { party } = useApp();
  const { singAlong, preparation, singerLevel } = useSingle(party);
  const backing = singAlong.backing();

  if (preparation.state === 'failed') {
    return (
      <>
        <Note icon="music-note-off" tone="problem">
          {preparation.message}
        </Note>
        <ActionButton label="Try again" onPress={party.retry} />
      </>
    );
  }
  if (preparation.state === 'preparing' && song.kind === 'show') {
    return <Preparing songId={song.show.songId} fraction={preparation.fraction} />;
  }
  if (backing?.kind === 'midi') {
    return (
      <StepperField
        help={KARAOKE_HELP.key}
        value={backing.arrangement.semitones}
        min={-MAX_KEY_CHANGE}
        max={MAX_KEY_CHANGE}
        format={formatKey}
        onChange={(semitones) => askFirst(() => party.changeKey(semitones))}
      />
    );
  }
  return (
    <SliderField
      help={KARAOKE_HELP.singer}
      value={Math.round(100 * singerLevel)}
      min={0}
      max={100}
      step={10}
      format={formatLevel}
      onChange={(percent) => party.changeSingerLevel(percent / 100)}
    />
  );
}

function Preparing({ songId, fraction }: { songId: string; fraction: number }) {
  const analysis = useAnalysisStatus(songId);
  const { label, done } = isUnderWay(analysis)
    ? describeAnalysis(analysis)
    : { label: PREPARING, done: fraction };
  return <CaptionedProgress label={label} caption={label} progress={done} />;
}
