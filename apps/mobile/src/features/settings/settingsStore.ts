import { OPERATORS } from '@twinrail/planner';
import { z } from 'zod';

import { reportWrite } from '../../components';
import { operatorSchema } from '../../domain/station';
import { LANGUAGES } from '../../i18n';
import { createValueStore } from '../../storage';

export const EXTRA_TRANSFER_MINUTES = [0, 5, 10, 20] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  modes: z.array(operatorSchema).min(1),
  icCardOnly: z.boolean(),
  extraTransferMinutes: z.literal(EXTRA_TRANSFER_MINUTES),
  liveStationId: z.string().nullable(),
  recentStationIds: z.array(z.string()),
  language: z.enum(LANGUAGE_PREFERENCES),
  appearance: z.enum(APPEARANCE_PREFERENCES),
});

export type Settings = z.infer<typeof settingsSchema>;

const settingsStore = createValueStore<Settings>(
  { name: 'settings', formatVersion: 1, schema: settingsSchema },
  {
    modes: [...OPERATORS],
    icCardOnly: false,
    extraTransferMinutes: 0,
    liveStationId: null,
    recentStationIds: [],
    language: 'system',
    appearance: 'system',
  },
);

export const { useStore: useSettingsStore, loadValue: loadSettings } = settingsStore;

export function updateSettings(changes: Partial<Settings>): void {
  void reportWrite(settingsStore.updateValue(changes));
}
