import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { create } from 'zustand';

import type { AlarmPermission } from '../../services';
import { createRecordStore } from '../../storage';
import { alarmSchema, type Alarm } from './alarm';

export const {
  useStore: useAlarmStore,
  loadRecords: loadAlarms,
  mutateRecords: mutateAlarms,
} = createRecordStore({ name: 'alarm', formatVersion: 1, schema: alarmSchema });

interface DeliveryState {
  permission: AlarmPermission;
  /** Legs whose alarm the system refused when it was last scheduled again. */
  refusedLegIds: string[];
}

/** Whether the system will deliver the stored alarms. Checked again at each launch and resume. */
export const useDeliveryStore = create<DeliveryState>(() => ({
  permission: 'undetermined',
  refusedLegIds: [],
}));

export function setAlarmRefused(legId: string, isRefused: boolean): void {
  useDeliveryStore.setState(({ refusedLegIds }) => ({
    refusedLegIds: isRefused ? union(refusedLegIds, [legId]) : without(refusedLegIds, legId),
  }));
}

export function useLegAlarm(legId: string | null): Alarm | undefined {
  return useAlarmStore(({ records }) => records.find((alarm) => alarm.legId === legId));
}
