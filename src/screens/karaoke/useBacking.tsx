import { useEffect, useMemo, useState } from 'react';

import { FileField } from './FileField';
import { KARAOKE_HELP } from './help';
import { useBackingPicker } from './useBackingPicker';
import { useApp } from '../../components/app/useApp';
import { useLyricsPicker } from '../../components/lyrics/useLyricsPicker';
import { type Backing, inKey } from '../../karaoke/backing';
import { promptLinesOf } from '../../karaoke/prompter';
import type { Lyrics } from '../../show/direction';
import { StepperField } from '../../ui/StepperField';

/** Half an octave each way reaches every key. */
const MAX_KEY_CHANGE = 6;

function formatKey(semitones: number): string {
  if (semitones === 0) return '0';
  return semitones > 0 ? `+${semitones}` : `−${-semitones}`;
}

interface Options {
  backing: Backing | null;
  /** A recording belongs to its backing, so every change waits for this. */
  askFirst(change: () => void): void;
  onChange(backing: Backing | null): void;
}

/** The `fields` that choose the backing track, its key and its words, and the `lines` to prompt. */
export function useBacking({ backing, askFirst, onChange }: Options) {
  const { files } = useApp().services;
  const [lyrics, setLyrics] = useState<Lyrics>();
  const lyricsPicker = useLyricsPicker(setLyrics);

  function replace(next: Backing | null) {
    setLyrics(undefined);
    onChange(next);
  }
  const picker = useBackingPicker(replace);

  useEffect(() => {
    if (backing?.kind === 'audio') return () => void files.remove(backing.path);
  }, [backing, files]);

  const lines = useMemo(() => {
    if (backing?.kind === 'midi') return backing.song.lines;
    return lyrics ? promptLinesOf(lyrics) : [];
  }, [backing, lyrics]);

  const fields = (
    <>
      <FileField
        help={KARAOKE_HELP.backing}
        icon={backing?.kind === 'midi' ? 'piano' : 'music-note'}
        name={backing?.title}
        chooseLabel="Choose audio or MIDI"
        loading={picker.loading}
        onChoose={() => askFirst(picker.pick)}
        onRemove={() => askFirst(() => replace(null))}
      />
      {backing?.kind === 'midi' && (
        <StepperField
          help={KARAOKE_HELP.key}
          value={backing.semitones}
          min={-MAX_KEY_CHANGE}
          max={MAX_KEY_CHANGE}
          format={formatKey}
          onChange={(semitones) => askFirst(() => onChange(inKey(backing, semitones)))}
        />
      )}
      {backing?.kind === 'audio' && (
        <FileField
          help={KARAOKE_HELP.words}
          icon="text"
          name={lyrics?.sourceName}
          chooseLabel="Choose an .lrc file"
          onChoose={lyricsPicker.pick}
          onRemove={() => setLyrics(undefined)}
        />
      )}
      {picker.prompt}
      {lyricsPicker.prompt}
    </>
  );
  return { fields, lines, loading: picker.loading };
}
