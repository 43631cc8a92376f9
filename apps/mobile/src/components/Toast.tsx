import * as Haptics from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getCurrentLocale } from '../i18n';
import { createStyles, RADIUS, SPACING } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 80;

type ToastType = 'success' | 'error';

function ToastMessage({ type, message }: { type: ToastType; message?: string }): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Row style={[styles.toast, styles[type]]}>
      <Icon icon={type === 'success' ? CircleCheck : CircleAlert} color="background" />
      <Text variant="label" color="background">
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage type="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage type="error" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

export function showToast(type: ToastType, message: string): void {
  const isSuccess = type === 'success';
  Toast.show({ type, text1: message, visibilityTime: isSuccess ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(
    isSuccess ? Haptics.NotificationFeedbackType.Success : Haptics.NotificationFeedbackType.Error,
  );
}

/** Waits for a storage write, tells the rider its outcome, and returns whether it succeeded. */
export async function reportWrite(
  write: Promise<unknown>,
  successMessage?: string,
): Promise<boolean> {
  try {
    await write;
  } catch {
    showToast('error', getCurrentLocale().t('common.writeFailed'));
    return false;
  }
  if (successMessage !== undefined) showToast('success', successMessage);
  return true;
}

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)',
  },
  success: { backgroundColor: colors.text },
  error: { backgroundColor: colors.danger },
}));
