import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLocale } from '../i18n';
import { createStyles, SPACING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** Names the row in the button's label. */
  name: string;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ name, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={t('common.deleteNamed', { name })}
          style={styles.action}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        >
          <Icon icon={Trash} color="onPrimary" />
          <Text variant="secondaryStrong" color="onPrimary">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

/** The screen reader's equivalent of the swipe, for the row's main control. */
export function useDeleteAction(onDelete: () => void): AccessibilityProps {
  const { t } = useLocale();
  return {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') onDelete();
    },
  };
}

const useStyles = createStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: {
    minWidth: 80,
    paddingHorizontal: SPACING.sm,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
