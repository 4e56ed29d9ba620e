import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { GreetingButtons } from './GreetingButtons';
import { PartsField } from './PartsField';
import { SpeakerFields } from './SpeakerFields';
import { usePlayedFace } from './usePlayedFace';
import { useSaveGreeting } from './useSaveGreeting';
import { useApp } from '../../components/app/useApp';
import { LevelMeter } from '../../components/live/LevelMeter';
import { LiveStage } from '../../components/live/LiveStage';
import { MicrophoneDenied, MicrophoneNote } from '../../components/live/MicrophoneProblems';
import { useDiscardQuestion } from '../../components/live/useDiscardQuestion';
import { useLiveCast } from '../../components/live/useLiveCast';
import { useLiveFace } from '../../components/live/useLiveFace';
import { usePorchPumpkins, useStaging } from '../../components/stage/useStaging';
import { createDraft } from '../../greeting/draft';
import { timeLeftMs } from '../../greeting/parts';
import { MAX_PUMPKINS } from '../../show/show';
import { Note } from '../../ui/Note';
import { ProgressPrompt } from '../../ui/ProgressPrompt';
import { Prompt } from '../../ui/Prompt';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';

const TITLE = 'Record a greeting';
const SHORTEST_PART_MS = 1000;
/** Without a porch, this many take turns unless the user chooses more. */
const USUAL_CAST = 3;

const PROBLEMS = {
  nothingHeard: {
    icon: 'microphone-question',
    children: 'Nothing was heard. Speak up, close to the phone, and try again.',
  },
  cannotPlay: {
    icon: 'volume-off',
    children: "It couldn't play. If a call or an alarm is on, try after it.",
  },
};

export function GreetingScreen({ navigation }: ScreenProps<'Greeting'>) {
  const { services } = useApp();
  const porchSize = usePorchPumpkins()?.faces.length;
  const [draft] = useState(() => createDraft(services, porchSize ?? USUAL_CAST));
  const state = useSyncExternalStore(draft.subscribe, draft.state);
  const { parts, chosen, upcoming, recorder, activity, problem } = state;
  const { face: liveFace, microphone } = useLiveFace(recorder);
  const playedFace = usePlayedFace(draft);
  const face = activity === 'playing' ? playedFace : liveFace;
  useFocusEffect(useCallback(() => draft.stop, [draft]));

  const isNewPart = chosen === parts.length;
  const speaker = parts[chosen] ?? upcoming;
  const pumpkinCount = Math.max(speaker.pumpkin, ...parts.map((part) => part.pumpkin));
  const cast = { ...useLiveCast(1), pumpkinCount };
  const staging = useStaging(cast);

  const saving = useSaveGreeting(parts, cast);
  const discarding = useDiscardQuestion();

  const unsaved = !saving.isSaved && (parts.length > 0 || activity === 'recording');
  usePreventRemove(unsaved, ({ data }) => {
    draft.stop();
    discarding.ask(() => navigation.dispatch(data.action));
  });

  function deletePart() {
    draft.stop();
    discarding.ask(draft.removeChosenPart, `part ${chosen + 1}`);
  }

  function makeShow() {
    draft.stop();
    saving.save();
  }

  return (
    <>
      {microphone === 'denied' && parts.length === 0 ? (
        <MicrophoneDenied title={TITLE} />
      ) : (
        <Screen
          title={TITLE}
          stage={<LiveStage cast={cast} face={face} singer={speaker.pumpkin} />}
          footer={
            <GreetingButtons
              draft={draft}
              state={state}
              canRecord={microphone === 'listening'}
              onMakeShow={makeShow}
            />
          }
        >
          {problem && <Note tone="problem" {...PROBLEMS[problem]} />}
          {isNewPart && <MicrophoneNote status={microphone} />}
          {isNewPart ? (
            <LevelMeter face={liveFace} singAlong={recorder} />
          ) : (
            <PartsField
              parts={parts}
              chosen={chosen}
              faces={staging.faces}
              onChoose={draft.playPart}
              onAdd={timeLeftMs(parts) >= SHORTEST_PART_MS ? draft.chooseNewPart : undefined}
              onDelete={deletePart}
            />
          )}
          {parts.length === 0 && !problem && (
            <Note icon="comment-quote-outline">
              Try: “Welcome, brave visitors. Take one candy… if you dare!”
            </Note>
          )}
          <SpeakerFields
            speaker={speaker}
            pumpkinCount={porchSize ?? MAX_PUMPKINS}
            onChange={draft.changeSpeaker}
          />
        </Screen>
      )}
      {discarding.question && <Prompt {...discarding.question} />}
      {saving.underWay && <ProgressPrompt {...saving.underWay} />}
    </>
  );
}
