import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PREPARING } from './BackingField';
import type { KaraokeView } from './karaokeView';
import { Teleprompter } from './Teleprompter';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { LiveStage } from '../../components/live/LiveStage';
import { describeMicrophone } from '../../components/live/MicrophoneProblems';
import { ProjectedStage } from '../../components/projector/ProjectedStage';
import { ProjectorView } from '../../components/projector/ProjectorView';
import type { Question } from '../../components/projector/QuestionBar';
import { useClearSpot, useFaceBoxes } from '../../components/projector/useClearSpot';
import { titleOfSong } from '../../karaoke/party/songQueue';
import { KARAOKE_MINUTE } from '../../playback/freeMinutes';
import type { Layout } from '../../show/layout';
import { space } from '../../ui/theme';
import type { Navigation } from '../routes';
import { ORDINARY, PROJECTED } from '../screenOptions';

const WORDS_SHARE_OF_HEIGHT = 0.28;

interface Props extends KaraokeView {
  question?: Question;
  onExit: () => void;
}

/** A mode of the Karaoke screen and not a screen of its own, so that the song carries on into it. */
export function KaraokeProjector({ question, onExit, ...view }: Props) {
  const { cast, face, lines, singAlong, status, canSing, onStartOver, onNextSong } = view;
  const { party } = useApp();
  const { projectsWords, preparation } = useSingle(party);
  const [song] = useSingle(party.queue);
  const navigation = useNavigation<Navigation>();
  useEffect(() => {
    navigation.setOptions(PROJECTED);
    return () => navigation.setOptions(ORDINARY);
  }, [navigation]);

  const isSinging = status === 'singing';
  const canStart = canSing && (status === 'ready' || status === 'paused');
  const toggleWords = () => party.projectWords(!projectsWords);
  const actions = [
    canStart && { icon: 'microphone', label: 'Sing', main: true, onPress: singAlong.sing },
    isSinging && { icon: 'pause', label: 'Pause', main: true, onPress: singAlong.pause },
    status !== 'ready' && { icon: 'replay', label: 'Start over', onPress: onStartOver },
    onNextSong !== undefined && { icon: 'skip-next', label: 'Next song', onPress: onNextSong },
    lines.length > 0 && {
      icon: 'text',
      label: projectsWords ? 'Hide words' : 'Show words',
      onPress: toggleWords,
    },
  ].filter((action) => action !== false);

  function caption() {
    if (preparation.state === 'preparing') return PREPARING;
    if (preparation.state === 'failed') return preparation.message;
    return describeMicrophone(view.microphone) ?? (song && titleOfSong(song));
  }

  return (
    <ProjectorView
      cast={cast}
      minuteId={KARAOKE_MINUTE}
      playing={isSinging || !song}
      caption={caption()}
      question={question}
      actions={actions}
      onExit={onExit}
    >
      {(staging, { aligning, atFreeLimit }) => (
        <>
          {atFreeLimit ? (
            <ProjectedStage pumpkins={staging} />
          ) : (
            <LiveStage fill cast={cast} face={face} singAlong={singAlong} staging={staging} />
          )}
          {projectsWords && !aligning && (
            <ClearOfFaces layout={staging.layout}>
              <Teleprompter lines={lines} singAlong={singAlong} />
            </ClearOfFaces>
          )}
          {!aligning && <OnSystemBack onBack={onExit} />}
        </>
      )}
    </ProjectorView>
  );
}

function ClearOfFaces({ layout, children }: { layout: Layout; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const size = { width: width - left - right, height: WORDS_SHARE_OF_HEIGHT * height };
  const spot = useClearSpot([size], useFaceBoxes(layout));
  return <View style={[styles.words, spot, layout.mirrored && styles.mirrored]}>{children}</View>;
}

function OnSystemBack({ onBack }: { onBack: () => void }) {
  usePreventRemove(true, onBack);
  return null;
}

const styles = StyleSheet.create({
  // A television may crop its edges.
  words: { position: 'absolute', paddingHorizontal: space.xxl, paddingVertical: space.xs },
  mirrored: { transform: [{ scaleX: -1 }] },
});
