import { KARAOKE_HELP } from './help';
import type { KaraokeView } from './karaokeView';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { RoundButton } from '../../ui/RoundButton';

export function SingButtons(props: KaraokeView & { onMakeVideo: () => void }) {
  const { status, canSing, singAlong, onStartOver, onNextSong, onMakeVideo } = props;
  const sing = { icon: 'microphone', disabled: !canSing, onPress: singAlong.sing };
  if (status === 'ready') {
    return <ActionButton {...sing} emphasis="main" label="Sing" help={KARAOKE_HELP.sing} />;
  }
  const singAgain = (
    <>
      <RoundButton emphasis="filled" icon="replay" label="Start over" onPress={onStartOver} />
      {status === 'paused' && <RoundButton {...sing} emphasis="filled" label="Keep singing" />}
    </>
  );

  return (
    <>
      <ButtonRow leading={singAgain}>
        <ActionButton
          emphasis={onNextSong ? 'filled' : 'main'}
          label="Make video"
          help={KARAOKE_HELP.makeVideo}
          onPress={onMakeVideo}
        />
      </ButtonRow>
      {onNextSong && (
        <ActionButton emphasis="main" icon="skip-next" label="Next song" onPress={onNextSong} />
      )}
    </>
  );
}
