import type { SharedValue } from 'react-native-reanimated';

import type { PromptLine } from '../../karaoke/prompter';
import type { SingAlong, SingAlongStatus } from '../../karaoke/singAlong';
import type { MicrophoneStatus } from '../../karaoke/voice/listen';
import type { LiveFace } from '../../karaoke/voice/liveFace';
import type { Cast } from '../../show/newShow';

/** What each of Karaoke's three views is given: setting up, singing and the projector. */
export interface KaraokeView {
  cast: Cast;
  face: SharedValue<LiveFace>;
  lines: PromptLine[];
  singAlong: SingAlong;
  status: SingAlongStatus;
  microphone: MicrophoneStatus | undefined;
  canSing: boolean;
  /** Makes a change that drops the take, once the user agrees to lose it. */
  askFirst: (change: () => void) => void;
  onStartOver: () => void;
  /** Left out when no song is waiting. */
  onNextSong?: () => void;
}
