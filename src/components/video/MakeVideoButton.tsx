import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAKING_HELP } from './help';
import { formatTime } from '../../lib/formatTime';
import type { Navigation } from '../../screens/routes';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Prompt } from '../../ui/Prompt';
import { QuietText } from '../../ui/QuietText';
import { colors } from '../../ui/theme';
import type { VideoLimits } from '../../unlock/limits';
import type { Refusal, RenderRequest } from '../../video/request';
import { useApp } from '../app/useApp';

const REFUSAL_TITLES: Record<Refusal['reason'], string> = {
  badRange: 'Nothing to render',
  tooLong: 'Too long for a free video',
  tooLarge: 'Too large for one file',
  noSpace: 'Not enough space',
};

interface Props {
  request: RenderRequest;
  limits: VideoLimits;
}

/** Starts the video and opens its screen, or says why it can't be made. */
export function MakeVideoButton({ request, limits }: Props) {
  const { renders } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const focused = useIsFocused();
  const [refusal, setRefusal] = useState<Refusal>();
  const [starting, setStarting] = useState(false);
  const lengthMs = request.endMs - request.startMs;
  const isTooLong = lengthMs > limits.maxDurationMs;

  async function start() {
    setStarting(true);
    const result = await renders.start(request).finally(() => setStarting(false));
    if ('refusal' in result) setRefusal(result.refusal);
    else navigate('Video', { renderId: result.id });
  }

  function openUnlock() {
    setRefusal(undefined);
    navigate('Unlock', { limit: 'video' });
  }

  const length = (
    <View accessible>
      <Text variant="titleMedium" style={isTooLong && styles.over}>
        {formatTime(lengthMs)} long
      </Text>
      {limits.watermark && (
        <QuietText variant="bodySmall" style={isTooLong && styles.over}>
          {isTooLong ? `Free up to ${formatTime(limits.maxDurationMs)}` : 'With watermark'}
        </QuietText>
      )}
    </View>
  );

  return (
    <>
      <ButtonRow leading={length}>
        <ActionButton
          emphasis="main"
          label="Make video"
          help={MAKING_HELP.make}
          // A second tap, as the next screen slides in, would make the video twice.
          disabled={starting || !focused}
          loading={starting}
          onPress={() => void start()}
        />
      </ButtonRow>
      {refusal && (
        <Prompt
          title={REFUSAL_TITLES[refusal.reason]}
          message={refusal.message}
          confirm={
            refusal.reason === 'tooLong' ? { label: 'Unlock', onPress: openUnlock } : undefined
          }
          dismissLabel="OK"
          onDismiss={() => setRefusal(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  over: { color: colors.danger },
});
