import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { cardColors } from './cardColors';
import { DeletePrompt } from './DeletePrompt';
import { DemoButton } from './DemoButton';
import { LIBRARY_HELP } from './help';
import { type ShowAction, ShowCard } from './ShowCard';
import { ShowOptions } from './ShowOptions';
import { UnreadableNote } from './UnreadableNote';
import { useApp } from '../../components/app/useApp';
import { RightsReminder } from '../../components/sharing/RightsReminder';
import { RenamePrompt } from '../../components/show/RenamePrompt';
import { searchShows } from '../../show/searchShows';
import type { Show } from '../../show/show';
import { newestFirst } from '../../show/showEdits';
import { Field } from '../../ui/Field';
import { Note } from '../../ui/Note';
import { RoundButton } from '../../ui/RoundButton';
import { colors, space } from '../../ui/theme';
import type { Navigation } from '../routes';

/** As many as the tallest phone shows. */
const CARDS_PER_SCREEN = 8;

/** Fewer than this are all in view. */
const LEAST_SHOWS_TO_SEARCH = 5;

interface Props {
  shows: readonly Show[];
  /** Scrolls away above the cards. */
  header: ReactNode;
  /** Null unless the user is searching. */
  search: string | null;
  onSearch: (search: string | null) => void;
}

export function ShowList({ shows, header, search, onSearch }: Props) {
  const app = useApp();
  const navigation = useNavigation<Navigation>();
  const list = useRef<FlatList<Show>>(null);
  const [asking, setAsking] = useState<{ action: ShowAction; show: Show }>();
  const ordered = useMemo(() => newestFirst(shows), [shows]);
  const tints = useMemo(() => cardColors(ordered), [ordered]);
  const listed = searchShows(ordered, app.library.songs.get, search ?? '');
  const dismiss = () => setAsking(undefined);

  const newestId = ordered[0]?.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [newestId, search]);

  const onAction = useCallback(
    (action: ShowAction, show: Show) => {
      Keyboard.dismiss();
      if (action === 'duplicate') app.shows.duplicate(show);
      else if (action === 'sing') navigation.navigate('Karaoke', { showId: show.id });
      else if (action === 'changeSong') app.imports.pickReplacement(show);
      else setAsking({ action, show });
    },
    [app, navigation],
  );

  const heading = (
    <View style={styles.header}>
      {header}
      <UnreadableNote />
      <Field
        help={LIBRARY_HELP.shows}
        trailing={
          shows.length >= LEAST_SHOWS_TO_SEARCH && (
            <RoundButton icon="magnify" label="Search" onPress={() => onSearch('')} />
          )
        }
      />
    </View>
  );

  return (
    <>
      {search !== null && (
        <Searchbar
          aria-label="Name, song or artist"
          placeholder="Name, song or artist"
          placeholderTextColor={colors.mist}
          autoCorrect={false}
          autoFocus
          disableFullscreenUI
          value={search}
          onChangeText={onSearch}
          right={() => (
            <RoundButton icon="close" label="Stop searching" onPress={() => onSearch(null)} />
          )}
          style={styles.search}
        />
      )}
      <FlatList
        ref={list}
        data={listed}
        renderItem={({ item }) => (
          <ShowCard show={item} color={tints.get(item.id)} onAction={onAction} />
        )}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={search === null ? heading : null}
        ListFooterComponent={search === null ? DemoButton : null}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={<Note icon="magnify">No show matches that. Try fewer letters.</Note>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={CARDS_PER_SCREEN}
        maxToRenderPerBatch={CARDS_PER_SCREEN / 2}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
      {asking?.action === 'options' && (
        <ShowOptions show={asking.show} onAction={onAction} onDismiss={dismiss} />
      )}
      {asking?.action === 'rename' && <RenamePrompt show={asking.show} onDismiss={dismiss} />}
      {asking?.action === 'send' && (
        <RightsReminder
          preface="This sends the whole song or recording, with the show's faces and lyrics."
          onContinue={() => void app.exporter.send(asking.show)}
          onDismiss={dismiss}
        />
      )}
      {asking?.action === 'delete' && <DeletePrompt show={asking.show} onDismiss={dismiss} />}
    </>
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.s },
  search: { marginHorizontal: space.l, marginBottom: space.s },
  header: { gap: space.s },
  footer: { paddingTop: space.m },
  gap: { height: space.s },
});
