import { RENDER_HELP } from './help';
import { WordsFields } from './WordsFields';
import { useApp } from '../../components/app/useApp';
import { ASPECT_NAMES, LOOK_NAMES } from '../../components/video/videoNames';
import { ASPECTS, type Look, LOOKS, type VideoChoices } from '../../show/render';
import { ActionRow } from '../../ui/ActionRow';
import { ChoiceField } from '../../ui/ChoiceField';
import { useNotify } from '../../ui/Notices';
import { SwitchField } from '../../ui/SwitchField';

const LOOK_CHOICES = LOOKS.map((value) => ({ value, label: LOOK_NAMES[value] }));
const ASPECT_CHOICES = ASPECTS.map((value) => ({ value, label: ASPECT_NAMES[value] }));

interface Props {
  choices: VideoChoices;
  pumpkinCount: number;
  hasLyrics: boolean;
}

/** What a video looks like: its place, shape, words and camera. */
export function StyleFields({ choices, pumpkinCount, hasLyrics }: Props) {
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
      {choices.look !== 'projector' && (
        <>
          <WordsFields choices={choices} pumpkinCount={pumpkinCount} onChange={choose} />
          {hasLyrics && (
            <SwitchField
              help={RENDER_HELP.captions}
              value={choices.captions}
              onChange={(captions) => choose({ captions })}
            />
          )}
          <SwitchField
            help={RENDER_HELP.camera}
            value={choices.camera}
            onChange={(camera) => choose({ camera })}
          />
        </>
      )}
    </>
  );
}
