import { Passage } from '../../ui/Passage';
import { Headline } from './Headline';

const TITLES = {
  none: 'Let them sing all night',
  playback: 'That was your free minute',
  video: 'Make the whole video',
};

export function Offer({ limit = 'none' }: { limit?: keyof typeof TITLES }) {
  return (
    <>
      <Headline title={TITLES[limit]} message="Pay once. No subscription, no account." />
      <Passage icon="music" title="Whole songs" body="In every show, and in karaoke." />
      <Passage icon="creation" title="No watermark" body="Nothing but your pumpkins." />
      <Passage icon="high-definition-box" title="1080p video" body="As long as the song itself." />
    </>
  );
}
