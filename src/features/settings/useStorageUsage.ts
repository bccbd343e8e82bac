import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { watchQuery } from '@/systems/database/QueryWatcher';
import { getStorageUsage, type StorageUsage } from '@/systems/storage/StorageUsage';
import { logError } from '@/utils/logError';

/** Undefined while measuring. Null after a failure, which must not take down all of Settings. */
export function useStorageUsage(): StorageUsage | null | undefined {
  const { database, services } = useRuntime();
  const [usage, setUsage] = useState<StorageUsage | null>();

  useEffect(() => {
    const watcher = watchQuery(
      database,
      async (reader) => setUsage(await getStorageUsage(reader, services.files)),
      (error) => {
        logError('getStorageUsage', error);
        setUsage(null);
      }
    );
    return watcher.stopWatching;
  }, [database, services]);

  return usage;
}
