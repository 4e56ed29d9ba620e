import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Draft } from '../../greeting/draft';
import { followVoice, RESTING_FACE } from '../../karaoke/voice/liveFace';
import { clockNow } from '../../playback/clock';

/** The face that speaks a draft as it is played, which the microphone may not hear. */
export function usePlayedFace(draft: Draft) {
  const face = useSharedValue(RESTING_FACE);
  useEffect(() => {
    let latest = RESTING_FACE;
    return draft.subscribe(() => {
      const openness = draft.openness();
      const viseme = openness > 0 ? 'ah' : 'rest';
      latest = followVoice(latest, { viseme, openness, level: 0, turn: 0 }, clockNow());
      face.set(latest);
    });
  }, [draft, face]);
  return face;
}
