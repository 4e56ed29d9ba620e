import { RENDER_HELP } from './help';
import { TextsRow } from './TextsRow';
import { MAX_PUMPKIN_NAME_LENGTH, MAX_TITLE_LENGTH, type VideoChoices } from '../../show/render';
import { firstPumpkins } from '../../show/singers';
import { SwitchField } from '../../ui/SwitchField';

interface Props {
  choices: VideoChoices;
  pumpkinCount: number;
  hasLyrics: boolean;
  onChange: (changes: Partial<VideoChoices>) => void;
}

/** What a video with scenery can have: a title, names, captions and a moving camera. */
export function SceneFields({ choices, pumpkinCount, hasLyrics, onChange }: Props) {
  return (
    <>
      <TextsRow
        help={RENDER_HELP.title}
        labels={['Your words']}
        placeholder="Happy Halloween, Grandma!"
        maxLength={MAX_TITLE_LENGTH}
        texts={[choices.title]}
        onChange={([title = '']) => onChange({ title })}
      />
      <TextsRow
        help={RENDER_HELP.names}
        labels={firstPumpkins(pumpkinCount).map((number) => `Pumpkin ${number}`)}
        maxLength={MAX_PUMPKIN_NAME_LENGTH}
        texts={choices.names}
        onChange={(names) => onChange({ names })}
      />
      {hasLyrics && (
        <SwitchField
          help={RENDER_HELP.captions}
          value={choices.captions}
          onChange={(captions) => onChange({ captions })}
        />
      )}
      <SwitchField
        help={RENDER_HELP.camera}
        value={choices.camera}
        onChange={(camera) => onChange({ camera })}
      />
    </>
  );
}
