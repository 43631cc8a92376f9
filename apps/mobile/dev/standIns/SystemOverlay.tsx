import type { ReactNode } from 'react';
import { Modal, useColorScheme, View } from 'react-native';

import { Button, Card, Column, Row, Text, Touchable } from '../../src/components';
import { ColorSchemeContext, createStyles, RADIUS, SPACING } from '../../src/theme';
import {
  showBanner,
  useSystemUiStore,
  type Banner,
  type PendingConfirmation,
} from './systemUiStore';

function BannerView({ title, body, onPress }: Banner): ReactNode {
  function handlePress(): void {
    showBanner(null);
    onPress?.();
  }

  return (
    <Touchable onPress={handlePress} style={useStyles().banner}>
      <Card isPadded>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{body}</Text>
      </Card>
    </Touchable>
  );
}

function ConfirmationDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isDestructive,
  onAnswer,
}: PendingConfirmation): ReactNode {
  const styles = useStyles();
  return (
    <Modal transparent onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <Card isPadded role="alertdialog" aria-label={title} style={styles.dialog}>
          <Column gap="sm">
            <Text variant="name">{title}</Text>
            <Text color="textMuted">{message}</Text>
            <Row gap="xl" justify="flex-end">
              <Button
                variant="plain"
                size="compact"
                label={cancelLabel}
                onPress={() => onAnswer(false)}
              />
              <Button
                variant="plain"
                size="compact"
                label={confirmLabel}
                color={isDestructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
              />
            </Row>
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

/** Stands in for native alerts, notifications, the share sheet and other apps. */
export function SystemOverlay(): ReactNode {
  const { banner, confirmation, scheme } = useSystemUiStore();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={scheme ?? deviceScheme}>
      {banner && <BannerView {...banner} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </ColorSchemeContext>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
  },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { width: 290 },
}));
