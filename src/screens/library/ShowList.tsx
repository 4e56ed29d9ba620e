import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DeletePrompt } from './DeletePrompt';
import { LIBRARY_HELP } from './help';
import { type ShowAction, ShowCard } from './ShowCard';
import { ShowOptions } from './ShowOptions';
import { UnreadableNote } from './UnreadableNote';
import { useApp } from '../../components/app/useApp';
import { RenamePrompt } from '../../components/show/RenamePrompt';
import type { Show } from '../../show/show';
import { newestFirst } from '../../show/showEdits';
import { Field } from '../../ui/Field';
import { space } from '../../ui/theme';
import type { Navigation } from '../routes';

/** As many as the tallest phone shows. */
const CARDS_PER_SCREEN = 4;

interface Props {
  shows: readonly Show[];
  /** Scrolls away above the cards. */
  header: ReactNode;
  onChangeSong: (show: Show) => void;
}

export function ShowList({ shows, header, onChangeSong }: Props) {
  const app = useApp();
  const navigation = useNavigation<Navigation>();
  const list = useRef<FlatList<Show>>(null);
  const [asking, setAsking] = useState<{ action: ShowAction; show: Show }>();
  const ordered = useMemo(() => newestFirst(shows), [shows]);
  const dismiss = () => setAsking(undefined);

  const newestId = ordered[0]?.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [newestId]);

  const onAction = useCallback(
    (action: ShowAction, show: Show) => {
      setAsking(undefined);
      if (action === 'duplicate') app.shows.duplicate(show);
      else if (action === 'sing') navigation.navigate('Karaoke', { showId: show.id });
      else if (action === 'changeSong') onChangeSong(show);
      else setAsking({ action, show });
    },
    [app, navigation, onChangeSong],
  );

  return (
    <>
      <FlatList
        ref={list}
        data={ordered}
        renderItem={({ item }) => <ShowCard show={item} onAction={onAction} />}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <UnreadableNote />
            <Field help={LIBRARY_HELP.shows} />
          </View>
        }
        initialNumToRender={CARDS_PER_SCREEN}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
      {asking?.action === 'options' && (
        <ShowOptions show={asking.show} onAction={onAction} onDismiss={dismiss} />
      )}
      {asking?.action === 'rename' && <RenamePrompt show={asking.show} onDismiss={dismiss} />}
      {asking?.action === 'delete' && <DeletePrompt show={asking.show} onDismiss={dismiss} />}
    </>
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.s },
  header: { gap: space.s },
  gap: { height: space.m },
});
