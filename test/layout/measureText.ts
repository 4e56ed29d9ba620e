import { StyleSheet } from 'react-native';

/** In ems. A phone's fonts aren't here, so every letter is as wide as their average one. */
const LETTER_WIDTH = 0.52;
const ICON = /^\p{Private_Use}$/u;

export const textOf = (element) =>
  typeof element === 'string' ? element : (element.children ?? []).map(textOf).join('');

/** The width of a letter, and the height of a line. */
export function letterSize(element, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = element.props;
  const { fontSize = 14, lineHeight = 1.2 * fontSize } = StyleSheet.flatten([style]);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const ems = ICON.test(textOf(element)) ? 1 : LETTER_WIDTH;
  return { width: ems * fontSize * scale, height: lineHeight * scale };
}

/** Wraps between words, and inside one that is longer than a line. */
export function measureText(element, fontScale, maxWidth) {
  const text = textOf(element);
  const letter = letterSize(element, fontScale);
  const perLine = Math.max(1, Math.min(text.length, Math.floor((maxWidth + 1) / letter.width)));
  const line = new RegExp(`\\S.{0,${perLine - 1}}(?=\\s|$)|\\S{${perLine}}|^$`, 'gmu');
  const lineCount = text.match(line)?.length ?? 1;
  const longest = Math.max(...text.split('\n').map((paragraph) => [...paragraph].length));
  return {
    width: Math.min(maxWidth, longest * letter.width),
    height: Math.min(lineCount, element.props.numberOfLines || Infinity) * letter.height,
  };
}
