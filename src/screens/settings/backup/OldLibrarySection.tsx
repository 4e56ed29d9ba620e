import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { BACKUP_HELP } from './help';
import { useApp } from '../../../components/app/useApp';
import { formatBytes } from '../../../lib/formatBytes';
import { ActionRow } from '../../../ui/ActionRow';
import { useNotify } from '../../../ui/Notices';
import { Prompt } from '../../../ui/Prompt';
import { Section } from '../../../ui/Section';
import type { Navigation } from '../../routes';

/** Shows only while a library that couldn't be read is set aside. */
export function OldLibrarySection() {
  const { backups, imports } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();
  const [bytes, setBytes] = useState<number | null>(null);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    backups.oldLibraryBytes().then(setBytes, () => notify("Couldn't look for an old library."));
  }, [backups, notify]);

  function bringBack() {
    imports.bringBackOldLibrary();
    navigation.popToTop();
  }

  function remove() {
    setAsking(false);
    backups.removeOldLibrary().then(
      () => setBytes(null),
      () => notify("Couldn't delete the old library. Try again."),
    );
  }

  if (bytes === null) return null;
  return (
    <Section title="Your old library">
      <ActionRow help={BACKUP_HELP.bringBack} icon="restore" onPress={bringBack} />
      <ActionRow
        help={BACKUP_HELP.deleteOld}
        detail={bytes > 0 ? formatBytes(bytes) : undefined}
        icon="trash-can-outline"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Prompt
          title="Delete the old library?"
          message="Any shows, songs and videos that are still in it go for good. The shows in your Library stay."
          confirm={{ label: 'Delete', destructive: true, onPress: remove }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
