import { LIBRARY_HELP } from './help';
import { ImportPrompt } from './ImportPrompt';
import { PorchPicture } from './PorchPicture';
import { Shortcuts } from './Shortcuts';
import { ShowList } from './ShowList';
import { UnreadableNote } from './UnreadableNote';
import { useSongImport } from './useSongImport';
import { Welcome } from './Welcome';
import { useApp } from '../../components/app/useApp';
import { useRecords } from '../../components/app/useStored';
import { VideosButton } from '../../components/video/VideosButton';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { Screen } from '../../ui/Screen';
import { useSideways } from '../../ui/useSideways';
import type { ScreenProps } from '../routes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const shows = useRecords(useApp().library.shows);
  const { state, actions } = useSongImport();
  const sideways = useSideways();
  const isEmpty = shows.length === 0;
  const isOpening = state.step === 'opening';

  return (
    <Screen
      title="Singing Pumpkins"
      canGoBack={false}
      scrolls={isEmpty}
      actions={
        <>
          <HelpButton topic={LIBRARY_HELP.shortcuts} />
          <VideosButton />
          <RoundButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      stage={isEmpty ? <PorchPicture /> : sideways && <Shortcuts roomy onDemo={actions.demo} />}
      footer={
        <ActionButton
          emphasis="main"
          icon="plus"
          label={isOpening ? 'Opening the song…' : 'New Show'}
          loading={isOpening}
          help={LIBRARY_HELP.newShow}
          onPress={actions.newShow}
        />
      }
    >
      {isEmpty ? (
        <>
          <UnreadableNote />
          <Welcome />
          <Shortcuts roomy={!sideways} onDemo={actions.demo} />
        </>
      ) : (
        <ShowList
          shows={shows}
          header={!sideways && <Shortcuts onDemo={actions.demo} />}
          onChangeSong={actions.pickReplacement}
        />
      )}
      <ImportPrompt state={state} actions={actions} />
    </Screen>
  );
}
