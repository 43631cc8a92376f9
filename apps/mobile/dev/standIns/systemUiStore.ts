import { create } from 'zustand';

import type { Confirmation } from '../../src/services';
import type { ColorScheme } from '../../src/theme';

export interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

export interface PendingConfirmation extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

interface SystemUiState {
  banner: Banner | null;
  confirmation: PendingConfirmation | null;
  scheme: ColorScheme | null;
}

/** What the operating system would be showing over the app. */
export const useSystemUiStore = create<SystemUiState>(() => ({
  banner: null,
  confirmation: null,
  scheme: null,
}));

export function showBanner(banner: Banner | null): void {
  useSystemUiStore.setState({ banner });
}

export function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    function onAnswer(isConfirmed: boolean): void {
      useSystemUiStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    useSystemUiStore.setState({ confirmation: { ...confirmation, onAnswer } });
  });
}

/** Names the system screen that a phone would open. */
export function showSystemScreen(title: string, body: string): Promise<void> {
  showBanner({ title, body });
  return Promise.resolve();
}
