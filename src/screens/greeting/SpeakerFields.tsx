import { GREETING_HELP } from './help';
import type { Speaker } from '../../greeting/parts';
import { VOICE_NAMES, type VoiceName } from '../../greeting/voices';
import { firstPumpkins } from '../../show/singers';
import { ChoiceField } from '../../ui/ChoiceField';

export const VOICE_ICONS: Record<VoiceName, string> = {
  Mine: 'account-voice',
  Monster: 'emoticon-devil-outline',
  Witch: 'wizard-hat',
  Ghost: 'ghost-outline',
  Squeaky: 'rodent',
};

const VOICE_CHOICES = VOICE_NAMES.map((value) => ({
  value,
  label: value,
  icon: VOICE_ICONS[value],
}));

interface Props {
  speaker: Speaker;
  pumpkinCount: number;
  onChange: (changes: Partial<Speaker>) => void;
}

export function SpeakerFields({ speaker, pumpkinCount, onChange }: Props) {
  return (
    <>
      <ChoiceField
        help={GREETING_HELP.voice}
        choices={VOICE_CHOICES}
        value={speaker.voice}
        onChange={(voice) => onChange({ voice })}
      />
      {pumpkinCount > 1 && (
        <ChoiceField
          help={GREETING_HELP.pumpkin}
          choices={firstPumpkins(pumpkinCount).map((value) => ({ value, label: `${value}` }))}
          value={speaker.pumpkin}
          onChange={(pumpkin) => onChange({ pumpkin })}
        />
      )}
    </>
  );
}
