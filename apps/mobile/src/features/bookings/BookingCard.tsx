import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  DashedLine,
  IconButton,
  Row,
  showToast,
  Text,
  type Tone,
} from '../../components';
import { useLocale } from '../../i18n';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { BookedTrainSummary } from './BookedTrainSummary';
import type { BookingRecord, BookingState } from './bookingRecord';
import { spellCode } from './spellCode';

const NOTCH_SIZE = 16;
const MAX_LARGE_CODE_LENGTH = 12;
const STATE_TONES: Record<BookingState, Tone> = {
  active: 'success',
  travelled: 'neutral',
  cancelled: 'danger',
};

interface BookingCardProps {
  booking: BookingRecord;
  state: BookingState;
  onOpenMenu: (booking: BookingRecord) => void;
}

export const BookingCard = memo(function BookingCard({
  booking,
  state,
  onOpenMenu,
}: BookingCardProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { code, note, tickets } = booking;
  const isActive = state === 'active';
  const isCodeLarge = code.length <= MAX_LARGE_CODE_LENGTH;

  async function copyCode(): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(code).catch(() => false);
    showToast(
      isCopied ? 'success' : 'error',
      t(isCopied ? 'bookings.copied' : 'bookings.copyFailed'),
    );
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start" style={styles.header}>
        <Column fill>
          <BookedTrainSummary
            train={booking}
            isMuted={!isActive}
            badge={<Badge tone={STATE_TONES[state]} label={t(`bookings.state.${state}`)} />}
            detail={t('bookings.ticketCount', { count: tickets })}
          />
        </Column>
        <IconButton
          icon={Ellipsis}
          color="textMuted"
          label={t('bookings.menu', { code })}
          onPress={() => onOpenMenu(booking)}
          style={styles.menuButton}
        />
      </Row>

      <Row gap="xs">
        <View style={[styles.notch, styles.leftNotch]} />
        <DashedLine pattern="dashed" />
        <View style={[styles.notch, styles.rightNotch]} />
      </Row>

      <Column style={styles.stub}>
        <Row wrap justify="space-between">
          <Column style={styles.codeColumn}>
            <Text variant="secondary" color="textMuted">
              {t('bookings.code')}
            </Text>
            <Text
              selectable
              aria-label={spellCode(code)}
              variant={isCodeLarge ? 'time' : 'name'}
              color={isActive ? 'text' : 'textMuted'}
              isStruckOut={state === 'cancelled'}
              style={isCodeLarge && styles.largeCode}
            >
              {code}
            </Text>
          </Column>
          <Button
            variant="outlined"
            size="compact"
            icon={Copy}
            label={t('bookings.copy')}
            aria-label={t('bookings.copyNamed', { code })}
            onPress={() => void copyCode()}
          />
        </Row>
        {note !== '' && (
          <Text variant="secondary" color="textMuted">
            {note}
          </Text>
        )}
      </Column>
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: { marginBottom: 10 },
  header: {
    paddingTop: 14,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  menuButton: { marginTop: -11 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  leftNotch: { marginLeft: -NOTCH_SIZE / 2 },
  rightNotch: { marginRight: -NOTCH_SIZE / 2 },
  stub: { paddingTop: SPACING.xs, paddingBottom: 14, paddingHorizontal: SPACING.lg },
  codeColumn: { maxWidth: '100%' },
  largeCode: { letterSpacing: 2 },
}));
