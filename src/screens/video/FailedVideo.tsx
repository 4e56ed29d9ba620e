import { VIDEO_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import type { RenderFailure, RenderJob } from '../../show/render';
import { ActionButton } from '../../ui/ActionButton';
import { Explanation } from '../../ui/Explanation';
import { useNotify } from '../../ui/Notices';
import { Screen } from '../../ui/Screen';

const MESSAGES: Record<RenderFailure, string> = {
  interrupted: 'The app was closed before the video was done.',
  noSpace: 'This phone ran out of space. Free some up, then try again.',
  songMissing: 'A song file is missing. Relink it from its card in the Library, then try again.',
  badPicture:
    'This phone garbled the picture at this size, so the video was thrown away. Make it again in another shape or resolution.',
  other: 'Something went wrong. Close any app that uses the camera or plays video, then try again.',
};

export function FailedVideo({ job, onDelete }: { job: RenderJob; onDelete: () => void }) {
  const { renders } = useApp();
  const notify = useNotify();

  async function retry() {
    const result = await renders.retry(job);
    if ('refusal' in result) notify(result.refusal.message);
  }

  return (
    <Screen title="Video">
      <Explanation
        icon="movie-off-outline"
        title="This video didn't finish"
        message={MESSAGES[job.failure ?? 'other']}
      >
        <ActionButton
          emphasis="main"
          label="Retry"
          help={VIDEO_HELP.retry}
          onPress={() => void retry()}
        />
        <ActionButton label="Delete" help={VIDEO_HELP.remove} onPress={onDelete} />
      </Explanation>
    </Screen>
  );
}
