import { RENDER_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { ASPECT_NAMES, LOOK_NAMES } from '../../components/video/videoNames';
import { ASPECTS, type Look, LOOKS, type VideoChoices } from '../../show/render';
import { ActionRow } from '../../ui/ActionRow';
import { ChoiceField } from '../../ui/ChoiceField';
import { useNotify } from '../../ui/Notices';

const LOOK_CHOICES = LOOKS.map((value) => ({ value, label: LOOK_NAMES[value] }));
const ASPECT_CHOICES = ASPECTS.map((value) => ({ value, label: ASPECT_NAMES[value] }));

/** A video's place and shape. */
export function LookFields({ choices }: { choices: VideoChoices }) {
  const { videoChoices } = useApp();
  const notify = useNotify();
  const choose = (changes: Partial<VideoChoices>) => videoChoices.choose(choices.id, changes);

  function pickPhoto() {
    videoChoices
      .pickPhoto(choices.id)
      .catch(() => notify("Couldn't open that photo. Try another."));
  }

  function chooseLook(look: Look) {
    if (look === 'photo' && !choices.photoPickedAt) pickPhoto();
    else choose({ look });
  }

  return (
    <>
      <ChoiceField
        help={RENDER_HELP.look}
        choices={LOOK_CHOICES}
        value={choices.look}
        onChange={chooseLook}
      />
      {choices.look === 'photo' && (
        <ActionRow help={RENDER_HELP.photo} icon="image-outline" onPress={pickPhoto} />
      )}
      <ChoiceField
        help={RENDER_HELP.aspect}
        choices={ASPECT_CHOICES}
        value={choices.aspect}
        onChange={(aspect) => choose({ aspect })}
      />
    </>
  );
}
