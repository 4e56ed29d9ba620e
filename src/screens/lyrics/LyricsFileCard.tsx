import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { LYRICS_HELP } from './help';
import { TimingField } from './TimingField';
import { useApp } from '../../components/app/useApp';
import { shareLyrics } from '../../lyrics/shareLyrics';
import type { Lyrics } from '../../show/direction';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { useNotify } from '../../ui/Notices';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  lyrics: Lyrics;
  onChange: (lyrics: Lyrics | null) => void;
  onReplace: () => void;
}

/** The imported file. Its controls fold away, to leave the screen to the lines. */
export function LyricsFileCard({ lyrics, onChange, onReplace }: Props) {
  const { services } = useApp();
  const notify = useNotify();
  const [open, setOpen] = useState(false);

  function share() {
    shareLyrics(services, lyrics).catch(() =>
      notify("Couldn't share the lyrics. Check your free space and try again."),
    );
  }

  function remove() {
    onChange(null);
    notify('Lyrics removed. Undo brings them back.');
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Tappable
          borderless
          role="button"
          aria-label={`Options for ${lyrics.sourceName}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.fold}
        >
          <View style={[styles.row, styles.file]}>
            <Icon source="script-text-outline" size={20} color={colors.lantern} />
            <Text variant="bodyLarge" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {lyrics.sourceName}
            </Text>
            <Icon source={open ? 'chevron-up' : 'chevron-down'} size={24} color={colors.moon} />
          </View>
        </Tappable>
        <HelpButton topic={LYRICS_HELP.file} />
      </View>
      {open && (
        <View style={styles.options}>
          <TimingField
            shiftMs={lyrics.shiftMs}
            onChange={(shiftMs) => onChange({ ...lyrics, shiftMs })}
          />
          <View style={styles.actions}>
            <ActionButton emphasis="plain" label="Share" onPress={share} />
            <ActionButton emphasis="plain" label="Replace" onPress={onReplace} />
            <ActionButton emphasis="plain" label="Remove" onPress={remove} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: space.s,
    marginHorizontal: space.l,
    borderRadius: radius.large,
    backgroundColor: colors.porch,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fold: { flex: 1, borderRadius: radius.large },
  file: { gap: space.m, minHeight: TOUCH_SIZE, paddingLeft: space.l },
  name: { flex: 1 },
  options: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
