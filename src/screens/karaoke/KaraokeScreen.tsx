import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { KaraokeProjector } from './KaraokeProjector';
import type { KaraokeView } from './karaokeView';
import { SetUp, TITLE } from './SetUp';
import { Singing } from './Singing';
import { useSaveTake } from './useSaveTake';
import { useWords } from './useWords';
import { useApp } from '../../components/app/useApp';
import { useRecords, useSingle } from '../../components/app/useStored';
import { MicrophoneDenied } from '../../components/live/MicrophoneProblems';
import { discardQuestion, useDiscardQuestion } from '../../components/live/useDiscardQuestion';
import { useLiveCast } from '../../components/live/useLiveCast';
import { useLiveFace } from '../../components/live/useLiveFace';
import { takeLyrics, takeName } from '../../karaoke/party/keptTake';
import { titleOfSong } from '../../karaoke/party/songQueue';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import { MICROPHONE_RATE } from '../../services/microphone';
import { useNotify } from '../../ui/Notices';
import { ProgressPrompt } from '../../ui/ProgressPrompt';
import { Prompt } from '../../ui/Prompt';
import type { ScreenProps } from '../routes';

const BACKING_LOST = "The backing track couldn't play. If a call or an alarm is on, try after it.";

export function KaraokeScreen({ navigation, route }: ScreenProps<'Karaoke'>) {
  const { party, performance, library } = useApp();
  const notify = useNotify();
  const { singAlong, preparation, cast: chosenCast } = useSingle(party);
  const [song, nextSong] = useSingle(party.queue);
  const isReadingFile = useSingle(party.pickedFiles).state === 'reading';
  const status = useSyncExternalStore(singAlong.subscribe, singAlong.status);
  const defaultCast = useLiveCast(3);
  const cast = chosenCast ?? defaultCast;
  const { lines, lyrics } = useWords(song, singAlong.backing());
  const [projecting, setProjecting] = useState(false);

  const { face, microphone } = useLiveFace(singAlong, (voiced) => {
    // Projected pumpkins perform without a take too, and that is no more free than with one.
    if (projecting && singAlong.status() !== 'singing') {
      performance.freeMinutes.charge(KARAOKE_MINUTE, (voiced.length * 1000) / MICROPHONE_RATE);
    }
  });
  const saving = useSaveTake(singAlong);
  const unsaved = status !== 'ready' && !saving.song;
  const discarding = useDiscardQuestion();

  function askFirst(change: () => void) {
    singAlong.pause();
    if (!unsaved) return change();
    discarding.ask(() => {
      party.startOver();
      change();
    });
  }

  usePreventRemove(unsaved && !projecting, ({ data }) =>
    askFirst(() => navigation.dispatch(data.action)),
  );

  // The show that Sing this was tapped on. It waits while an earlier take is unsaved.
  const wanted = useRecords(library.shows).find(({ id }) => id === route.params?.showId);
  const forgetWanted = useCallback(() => navigation.setParams({ showId: undefined }), [navigation]);
  useEffect(() => {
    if (!wanted || unsaved) return;
    party.queue.putFirst(wanted);
    forgetWanted();
  }, [forgetWanted, party, unsaved, wanted]);
  const question =
    wanted && unsaved ? discardQuestion(party.startOver, forgetWanted) : discarding.question;

  useEffect(() => {
    party.enter(defaultCast);
    return party.leave;
  }, [defaultCast, party]);
  useEffect(() => party.onBackingLost(() => notify(BACKING_LOST)), [notify, party]);
  useFocusEffect(useCallback(() => singAlong.pause, [singAlong]));

  const view: KaraokeView = {
    cast,
    face,
    lines,
    singAlong,
    status,
    microphone,
    canSing: microphone === 'listening' && preparation.state === 'ready' && !isReadingFile,
    askFirst,
    onStartOver: () => askFirst(party.startOver),
    onNextSong: song && nextSong && (() => askFirst(() => party.queue.remove(song.id))),
  };

  function makeVideo() {
    const takenNames = library.shows.all().map(({ name }) => name);
    const title = takeName(song ? titleOfSong(song) : 'My song', takenNames);
    saving.save({ title, cast, lyrics: takeLyrics(lyrics, singAlong.positionMs()) });
  }

  if (projecting) {
    return <KaraokeProjector {...view} question={question} onExit={() => setProjecting(false)} />;
  }
  if (status === 'singing') return <Singing {...view} title={song ? titleOfSong(song) : TITLE} />;
  if (microphone === 'denied' && status === 'ready') return <MicrophoneDenied title={TITLE} />;
  return (
    <>
      <SetUp {...view} onProject={() => setProjecting(true)} onMakeVideo={makeVideo} />
      {question && <Prompt {...question} />}
      {saving.underWay && <ProgressPrompt {...saving.underWay} />}
    </>
  );
}
