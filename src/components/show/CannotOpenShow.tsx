import { Explanation } from '../../ui/Explanation';
import { Screen } from '../../ui/Screen';

/** Takes the place of a screen whose show's analysis can't be read. */
export function CannotOpenShow({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <Explanation
        icon="alert-circle-outline"
        title="Couldn't open this show"
        message="Go back to the Library, where its card offers to analyze the song again."
      />
    </Screen>
  );
}
