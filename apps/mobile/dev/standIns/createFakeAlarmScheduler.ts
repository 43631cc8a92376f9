import type { EpochMs } from '@twinrail/planner';

import {
  assertSchedulable,
  type AlarmContent,
  type AlarmPermission,
  type AlarmScheduler,
  type Clock,
} from '../../src/services';
import { setSwitches, useSwitches } from '../switches';
import { showBanner, showSystemScreen } from './systemUiStore';

type Listener = (legId: string) => void;

export interface FakeAlarmScheduler extends AlarmScheduler {
  /** By leg id, which is also the notification id. */
  pendingNotifications: Map<string, AlarmContent & { fireAt: EpochMs }>;
  /** Delivers every notification that is due, as a banner that can be pressed. */
  deliverDueNotifications: () => void;
}

function subscribe(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function getPermission(): Promise<AlarmPermission> {
  return Promise.resolve(useSwitches.getState().alarms);
}

export function createFakeAlarmScheduler(clock: Clock): FakeAlarmScheduler {
  const pendingNotifications: FakeAlarmScheduler['pendingNotifications'] = new Map();
  const deliveryListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();

  return {
    pendingNotifications,
    getPermission,

    requestPermission() {
      if (useSwitches.getState().alarms === 'undetermined') setSwitches({ alarms: 'granted' });
      return getPermission();
    },

    openSettings: (denial) => showSystemScreen('System settings', denial),

    async schedule(legId, fireAt, content) {
      assertSchedulable(await getPermission(), fireAt, clock.now());
      pendingNotifications.set(legId, { ...content, fireAt });
      return legId;
    },

    cancel(notificationId) {
      pendingNotifications.delete(notificationId);
      return Promise.resolve();
    },

    onDelivered: (listener) => subscribe(deliveryListeners, listener),
    onOpened: (listener) => subscribe(openListeners, listener),

    deliverDueNotifications() {
      for (const [legId, { fireAt, ...content }] of pendingNotifications) {
        if (fireAt > clock.now()) continue;
        pendingNotifications.delete(legId);
        showBanner({
          ...content,
          onPress: () => openListeners.forEach((listener) => listener(legId)),
        });
        deliveryListeners.forEach((listener) => listener(legId));
      }
    },
  };
}
