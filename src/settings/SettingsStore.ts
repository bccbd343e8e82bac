import { type Observable, observable } from '@legendapp/state';
import { z } from 'zod';
import type { KeyValueStorage } from '@/types/services/KeyValueStorage';
import { logError } from '@/utils/logError';

const STORAGE_KEY = 'settings';

/** A missing or unknown value falls back to its default without affecting the others. */
const settingsSchema = z.object({
  defaultSortOrder: z.enum(['name', 'date']).catch('name'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isGpsAccuracyShown: z.boolean().catch(true),
  distanceUnit: z.enum(['metres', 'feet']).catch('metres'),
  lastBackupAt: z.number().nullable().catch(null),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingsStore = Observable<Settings>;

function parseSettings(json: string): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json));
  } catch (error) {
    // Damaged preferences must not keep the user from their lists.
    logError('parseSettings', error);
    return settingsSchema.parse({});
  }
}

/** Loads the preferences into an observable that writes each change back to `storage`. */
export async function createSettingsStore(
  storage: KeyValueStorage,
  onSaveError: (error: unknown) => void
): Promise<SettingsStore> {
  const settings$ = observable(parseSettings((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  settings$.onChange(({ value }) => {
    storage.setItem(STORAGE_KEY, JSON.stringify(value)).catch(onSaveError);
  });
  return settings$;
}
