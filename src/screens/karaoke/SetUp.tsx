import { BackingField } from './BackingField';
import { KARAOKE_HELP } from './help';
import type { KaraokeView } from './karaokeView';
import { SingButtons } from './SingButtons';
import { SongsField } from './SongsField';
import { WordsField } from './WordsField';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { CastFields, MoreCastFields } from '../../components/cast/CastFields';
import { LevelMeter } from '../../components/live/LevelMeter';
import { LiveStage } from '../../components/live/LiveStage';
import { MicrophoneNote } from '../../components/live/MicrophoneProblems';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import type { Cast } from '../../show/newShow';
import { HelpButton } from '../../ui/HelpButton';
import { More } from '../../ui/More';
import { Note } from '../../ui/Note';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';

export const TITLE = 'Karaoke';

interface Props extends KaraokeView {
  onProject: () => void;
  onMakeVideo: () => void;
}

/** Karaoke before a take, and in its pauses. */
export function SetUp({ onProject, onMakeVideo, ...view }: Props) {
  const { cast, face, singAlong, askFirst } = view;
  const { party } = useApp();
  const [song] = useSingle(party.queue);
  const changeCast = (changes: Partial<Cast>) => party.changeCast({ ...cast, ...changes });

  return (
    <Screen
      title={TITLE}
      actions={
        <>
          <RoundButton icon="projector" label="Projector" onPress={onProject} />
          <HelpButton topic={KARAOKE_HELP.projector} />
          <FreeTimeLeft minuteId={KARAOKE_MINUTE} />
        </>
      }
      stage={<LiveStage cast={cast} face={face} />}
      footer={<SingButtons {...view} onMakeVideo={onMakeVideo} />}
    >
      <LevelMeter face={face} singAlong={singAlong} />
      <MicrophoneNote status={view.microphone} />
      <SongsField askFirst={askFirst} />
      <Note icon="headphones">Wear headphones to avoid feedback.</Note>
      {song && <BackingField song={song} askFirst={askFirst} />}
      {song && <WordsField song={song} lines={view.lines} singAlong={singAlong} />}
      <More help={KARAOKE_HELP.more} detail="Pumpkins and energy">
        <CastFields cast={cast} onChange={changeCast} />
        <MoreCastFields cast={cast} onChange={changeCast} />
      </More>
    </Screen>
  );
}
