import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  Library: undefined;
  /** Cancel deletes a show that `isNew`. A ready one opens in the editor, or else at `then`. */
  Analysis: { showId: string; isNew?: boolean; then?: 'Render' };
  Greeting: undefined;
  ShowEditor: { showId: string };
  /** Pumpkins are numbered from 1, as the user sees them. */
  FaceEditor: { showId: string; pumpkin: number };
  Lyrics: { showId: string };
  Trim: { showId: string };
  Render: { showId: string };
  Video: { renderId: string };
  Projector: { showId: string };
  Playlist: undefined;
  NightOptions: undefined;
  Night: undefined;
  NightVideo: undefined;
  Sync: undefined;
  Karaoke: { showId?: string } | undefined;
  /** `limit` names the free limit that the user has just met, if any. */
  Unlock: { limit?: 'playback' | 'video' } | undefined;
  Settings: undefined;
  Help: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
