import { CAST_HELP } from '../../components/cast/help';
import { LIVE_HELP } from '../../components/live/help';
import { PROJECTOR_HELP } from '../../components/projector/help';
import { TIMELINE_HELP } from '../../components/timeline/help';
import { MAKING_HELP } from '../../components/video/help';
import type { HelpTopic } from '../../ui/HelpButton';
import { ANALYSIS_HELP } from '../analysis/help';
import { FACE_HELP } from '../faceEditor/help';
import { GREETING_HELP } from '../greeting/help';
import { KARAOKE_HELP } from '../karaoke/help';
import { LIBRARY_HELP } from '../library/help';
import { LYRICS_HELP } from '../lyrics/help';
import { NIGHT_OPTIONS_HELP } from '../nightOptions/help';
import { NIGHT_VIDEO_HELP } from '../nightVideo/help';
import { PLAYLIST_HELP } from '../playlist/help';
import { RENDER_HELP } from '../render/help';
import { BACKUP_HELP } from '../settings/backup/help';
import { SETTINGS_HELP } from '../settings/help';
import { EDITOR_HELP } from '../showEditor/help';
import { SYNC_HELP } from '../sync/help';
import { TRIM_HELP } from '../trim/help';
import { UNLOCK_HELP } from '../unlock/help';
import { VIDEO_HELP } from '../video/help';

interface HelpChapter {
  title: string;
  icon: string;
  topics: HelpTopic[];
}

function chapter(title: string, icon: string, ...help: Record<string, HelpTopic>[]): HelpChapter {
  return { title, icon, topics: help.flatMap((topics) => Object.values(topics)) };
}

export const HELP_INDEX = [
  chapter('Your shows', 'music-box-multiple-outline', LIBRARY_HELP, ANALYSIS_HELP),
  chapter('Editing a show', 'tune-variant', CAST_HELP, TIMELINE_HELP, EDITOR_HELP, TRIM_HELP),
  chapter('Carving faces', 'halloween', FACE_HELP),
  chapter('Lyrics', 'script-text-outline', LYRICS_HELP),
  chapter('Projecting', 'projector', PROJECTOR_HELP, SYNC_HELP),
  chapter('The playlist', 'playlist-music', PLAYLIST_HELP, NIGHT_OPTIONS_HELP),
  chapter('Karaoke and greetings', 'microphone-variant', KARAOKE_HELP, GREETING_HELP, LIVE_HELP),
  chapter('Videos', 'movie-open-outline', RENDER_HELP, MAKING_HELP, NIGHT_VIDEO_HELP, VIDEO_HELP),
  chapter('The full version', 'lock-open-variant-outline', UNLOCK_HELP),
  chapter('Backups and old libraries', 'tray-arrow-up', BACKUP_HELP),
  chapter('Settings', 'cog-outline', SETTINGS_HELP),
];

/** What a question has around its subject. */
const FILLER = /^(a|an|are|can|do|does|how|i|is|my|the|to|what|where|why)$/;

/** The topics that hold every word that matters in the query, in their chapters. */
export function searchHelp(query: string): HelpChapter[] {
  // Apostrophes split words too, since keyboards type them straight or curled.
  const words = query
    .toLowerCase()
    .split(/[\s'’.,?!]+/)
    .filter((word) => !FILLER.test(word));
  const matches = ({ title, body }: HelpTopic) =>
    words.every((word) => `${title} ${body}`.toLowerCase().includes(word));

  return HELP_INDEX.map((each) => ({ ...each, topics: each.topics.filter(matches) })).filter(
    ({ topics }) => topics.length > 0,
  );
}
