import { useEffect, useState } from 'react';

import { SETTINGS_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { formatBytes } from '../../lib/formatBytes';
import { ActionRow } from '../../ui/ActionRow';
import { useNotify } from '../../ui/Notices';

function describeCache(bytes: number | undefined): string | undefined {
  if (bytes === undefined) return undefined;
  return bytes === 0 ? 'Empty' : `Frees ${formatBytes(bytes)}`;
}

export function ClearCacheRow() {
  const { cache } = useApp();
  const notify = useNotify();
  const [bytes, setBytes] = useState<number>();

  useEffect(() => {
    cache.sizeBytes().then(setBytes, () => notify("Couldn't measure the cache."));
  }, [cache, notify]);

  async function clear() {
    try {
      const before = await cache.sizeBytes();
      await cache.clear();
      const after = await cache.sizeBytes();
      setBytes(after);
      notify(`Freed ${formatBytes(before - after)}`);
    } catch {
      notify("Couldn't clear the cache. Try again.");
    }
  }

  return (
    <ActionRow
      help={SETTINGS_HELP.clearCache}
      detail={describeCache(bytes)}
      icon="broom"
      disabled={bytes === 0}
      onPress={clear}
    />
  );
}
