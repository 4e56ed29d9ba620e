import { useState } from 'react';
import { Searchbar } from 'react-native-paper';

import { HELP_INDEX, searchHelp } from './helpIndex';
import { Chapter } from '../../ui/Chapter';
import { Explanation } from '../../ui/Explanation';
import { Passage } from '../../ui/Passage';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { colors, space } from '../../ui/theme';

export function HelpScreen() {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Help">
      <Searchbar
        aria-label="Search help"
        placeholder="Search help"
        placeholderTextColor={colors.mist}
        clearAccessibilityLabel="Clear search"
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() ? (
        <Results query={query} />
      ) : (
        HELP_INDEX.map((chapter) => <Chapter key={chapter.title} {...chapter} />)
      )}
    </Screen>
  );
}

function Results({ query }: { query: string }) {
  const chapters = searchHelp(query);
  if (chapters.length === 0) {
    return (
      <Explanation
        icon="ghost-outline"
        title="Nothing found"
        message="Try a single word, such as “projector” or “lyrics”."
      />
    );
  }
  return chapters.map(({ title, topics }) => (
    <Section key={title} title={title} gap={space.m}>
      {topics.map((topic) => (
        <Passage key={topic.body} {...topic} />
      ))}
    </Section>
  ));
}
