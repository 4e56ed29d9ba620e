import { Headline } from './Headline';
import { Passage } from '../../ui/Passage';

const PAY_ONCE = 'Pay once. There is no subscription.';

const HEADLINES = {
  none: { title: 'Let them sing all night', message: PAY_ONCE },
  playback: {
    title: 'That was your free minute',
    message: 'Go back for another, or pay once for:',
  },
  video: { title: 'Make the whole video', message: PAY_ONCE },
};

export function Offer({ limit = 'none' }: { limit?: keyof typeof HEADLINES }) {
  return (
    <>
      <Headline {...HEADLINES[limit]} />
      <Passage icon="music" title="Whole songs" body="In every show, and in karaoke." />
      <Passage icon="creation" title="No watermark" body="Nothing but your pumpkins." />
      <Passage icon="high-definition-box" title="1080p video" body="As long as the song itself." />
    </>
  );
}
