import { useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import { BackToLines } from './BackToLines';
import { LYRICS_HELP } from './help';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { Screen } from '../../ui/Screen';
import { colors, paperTheme, radius, space } from '../../ui/theme';
import { useSideways } from '../../ui/useSideways';

const PLACEHOLDER =
  "Paste or type the song's words here.\n\nA title and headings like [Chorus] can stay in.";

interface Props {
  /** The words that the show has now. */
  saved: string;
  /** What the form starts with, if not those. */
  draft?: string;
  onTime: (text: string) => void;
  onBack: () => void;
}

export function WordsForm({ saved, draft = saved, onTime, onBack }: Props) {
  const [text, setText] = useState(draft);
  // Held sideways, a keyboard leaves no room for a footer.
  const sideways = useSideways();
  const isBlank = text.trim() === '';

  function time() {
    Keyboard.dismiss();
    onTime(text);
  }

  const button = (
    <ActionButton
      emphasis={sideways ? 'plain' : 'main'}
      label="Time the words"
      disabled={isBlank}
      onPress={time}
    />
  );
  const actions = (
    <>
      {sideways && button}
      <HelpButton topic={LYRICS_HELP.words} />
    </>
  );
  return (
    <Screen title="The words" actions={actions} footer={!sideways && button} scrolls={false}>
      <TextInput
        aria-label="The song's words"
        multiline
        autoFocus={draft === ''}
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.mist}
        cursorColor={colors.lantern}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <BackToLines
        question={isBlank || text === saved ? null : 'Discard these words?'}
        onBack={onBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    ...paperTheme.fonts.bodyLarge,
    flex: 1,
    marginHorizontal: space.l,
    marginVertical: space.s,
    padding: space.l,
    paddingTop: space.l,
    borderRadius: radius.large,
    textAlignVertical: 'top',
    color: colors.moon,
    backgroundColor: colors.card,
  },
});
