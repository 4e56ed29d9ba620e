import { useNavigation } from '@react-navigation/native';

import { BACKUP_HELP } from './help';
import { useApp } from '../../../components/app/useApp';
import { useRecords } from '../../../components/app/useStored';
import { ActionRow } from '../../../ui/ActionRow';
import type { Navigation } from '../../routes';

function describeCount(count: number): string {
  if (count === 0) return 'No shows yet';
  return count === 1 ? '1 show' : `${count} shows`;
}

export function BackupRows() {
  const { exporter, imports, library } = useApp();
  const navigation = useNavigation<Navigation>();
  const showCount = useRecords(library.shows).length;

  function openBackup() {
    imports.pickBackups();
    navigation.popToTop(); // The Library shows the progress, and the shows as they arrive.
  }

  return (
    <>
      <ActionRow
        help={BACKUP_HELP.backUp}
        detail={describeCount(showCount)}
        icon="tray-arrow-up"
        disabled={showCount === 0}
        onPress={exporter.backUp}
      />
      <ActionRow help={BACKUP_HELP.openBackup} icon="tray-arrow-down" onPress={openBackup} />
    </>
  );
}
