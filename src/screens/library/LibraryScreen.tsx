import { useEffect, useState } from 'react';

import { DemoButton } from './DemoButton';
import { ExportPrompt } from './ExportPrompt';
import { LIBRARY_HELP } from './help';
import { ImportPrompt } from './ImportPrompt';
import { NewShowFooter } from './NewShowFooter';
import { PorchPicture } from './PorchPicture';
import { Shortcuts } from './Shortcuts';
import { ShowList } from './ShowList';
import { UnreadableNote } from './UnreadableNote';
import { useImportEndings } from './useImportEndings';
import { useWhileInFront } from './useWhileInFront';
import { Welcome } from './Welcome';
import { useApp } from '../../components/app/useApp';
import { VideosButton } from '../../components/video/VideosButton';
import { HelpButton } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';
import { useSideways } from '../../ui/useSideways';
import type { ScreenProps } from '../routes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { imports, library } = useApp();
  const shows = useWhileInFront(library.shows.subscribe, library.shows.all);
  const [search, setSearch] = useState<string | null>(null);
  const sideways = useSideways();
  const isEmpty = shows.length === 0;
  if (isEmpty && search !== null) setSearch(null);

  useImportEndings();
  // A search would hide a song that is shared in, and its progress.
  useEffect(() => imports.onProgress(() => setSearch(null)), [imports]);

  return (
    <Screen
      title="Singing Pumpkins"
      canGoBack={false}
      scrolls={isEmpty}
      actions={
        <>
          {/* A small phone's bar has room for two buttons beside the title. */}
          {isEmpty && <HelpButton topic={LIBRARY_HELP.shortcuts} />}
          <VideosButton />
          <RoundButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      stage={isEmpty ? <PorchPicture /> : sideways && <Shortcuts roomy />}
      footer={search === null && <NewShowFooter />}
    >
      {isEmpty ? (
        <>
          <UnreadableNote />
          <Welcome />
          <DemoButton />
          <Shortcuts />
        </>
      ) : (
        <ShowList
          shows={shows}
          header={!sideways && <Shortcuts />}
          search={search}
          onSearch={setSearch}
        />
      )}
      <ImportPrompt />
      <ExportPrompt />
    </Screen>
  );
}
