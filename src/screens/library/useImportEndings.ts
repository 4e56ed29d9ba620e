import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '../../components/app/useApp';
import { useNotify } from '../../ui/Notices';
import { useProjecting } from '../../ui/Projecting';
import type { Navigation } from '../routes';

/** In the Library a single new song opens. Other screens get a notice, and the projector nothing. */
export function useImportEndings(): void {
  const { imports } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();
  const projecting = useProjecting();

  useEffect(() => {
    if (projecting) return;
    return imports.onFinish((results) => {
      const added = results.flatMap(({ analysis }) => analysis ?? []);
      const [first] = added;
      if (!first || results.some(({ message }) => message)) return;
      if (added.length > 1) notify(`${added.length} songs were added.`);
      else if (!navigation.isFocused()) notify(`“${first.show.name}” is in your library.`);
      else navigation.navigate('Analysis', { showId: first.show.id, isNew: first.isNew });
    });
  }, [imports, navigation, notify, projecting]);
}
