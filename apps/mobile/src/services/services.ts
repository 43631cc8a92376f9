import type { EpochMs } from '@twinrail/planner';
import type { ComponentType } from 'react';
import type { RefreshControlProps, SwitchProps } from 'react-native';

import type { ApiClient } from '../api/apiClient';
import type { Coordinates } from '../domain/distance';
import type { ColorScheme } from '../theme';
import type { AlarmScheduler } from './alarmScheduler';

export interface Clock {
  now: () => EpochMs;
  /** The offset of the device's time zone at `instant`. */
  getUtcOffsetMinutes: (instant: EpochMs) => number;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationProvider {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  getPosition: () => Promise<Coordinates>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface AdSlotProps {
  onError: () => void;
}

/** The picker is open while it is mounted, and shows Taiwan time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: EpochMs;
  range?: { startAt: EpochMs; endAt: EpochMs };
  onConfirm: (value: EpochMs) => void;
  onCancel: () => void;
}

export interface WebPageProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
  /** Returns whether the page may navigate to `url`. */
  onNavigationRequest: (url: string) => boolean;
}

/** Everything that the app needs from its platform. An entry point supplies the implementations. */
export interface Services {
  appVersion: string;
  api: ApiClient;
  clock: Clock;
  alarmScheduler: AlarmScheduler;
  location: LocationProvider;
  createId: () => string;
  hashText: (text: string) => Promise<string>;
  /** Returns the unsubscribe function. */
  onConnectivityChange: (listener: (isOnline: boolean) => void) => () => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Applies to native alerts, pickers and the keyboard. Null follows the system. */
  setNativeColorScheme: (scheme: ColorScheme | null) => void;
  reportError: (error: unknown) => void;
  /** Null when the build has no ad vendor. */
  AdSlot: ComponentType<AdSlotProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  Switch: ComponentType<SwitchProps>;
  WebPage: ComponentType<WebPageProps>;
}
