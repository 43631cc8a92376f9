import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../i18n';
import { createStyles, MAX_TITLE_FONT_SCALE, RADIUS, SPACING } from '../theme';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  subtitle?: string;
  closeLabel?: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. A drag, the scrim and Android's back all close it. */
export function Sheet({
  title,
  subtitle,
  closeLabel,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, motionStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <Row justify="space-between">
                <Column fill>
                  <Text
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                  >
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text
                      variant="secondary"
                      color="textMuted"
                      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                    >
                      {subtitle}
                    </Text>
                  )}
                </Column>
                <Button
                  variant="plain"
                  size="compact"
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                  label={closeLabel ?? t('common.done')}
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            {footer}
          </View>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
