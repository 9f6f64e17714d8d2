import type { Language } from '@jurat/domain/model/firm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEVICE_MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import { loadPreferences, upsertPreferences } from '../database/preferences';
import type { Platform } from '../platform';
import type { SqliteConnection } from '../platform/sqlite';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from './reminders/reminderSettings';

/** Settings of the phone rather than of an account. */
export interface PreferenceValues extends ReminderSettings {
  /** `false` on a new installation, where the iOS keychain can still hold an old one's tokens. */
  isInstalled: boolean;
  serverUrl: string | null;
  language: Language | 'system';
  colorScheme: 'light' | 'dark' | 'system';
  isAppLockEnabled: boolean;
  isReminderPromptDismissed: boolean;
}

export interface Preferences {
  values: StoreApi<PreferenceValues>;
  loadValues(): Promise<void>;
  updateValues(update: Partial<PreferenceValues>): Promise<void>;
  close(): Promise<void>;
}

export function createPreferences(platform: Platform): Preferences {
  const values = createStore<PreferenceValues>(() => ({
    isInstalled: false,
    serverUrl: platform.serverPolicy.defaultServerUrl,
    language: 'system',
    colorScheme: 'system',
    isAppLockEnabled: true,
    isReminderPromptDismissed: false,
    ...DEFAULT_REMINDER_SETTINGS,
  }));
  let database: SqliteConnection | null = null;

  return {
    values,
    async loadValues() {
      database ??= await openDatabase(platform.sqlite, 'device.sqlite', DEVICE_MIGRATIONS);
      values.setState(await loadPreferences<PreferenceValues>(database));
    },
    async updateValues(update) {
      if (!database) {
        throw new Error('updateValues was called before loadValues');
      }
      await upsertPreferences(database, update);
      values.setState(update);
    },
    async close() {
      await database?.close();
      database = null;
    },
  };
}
