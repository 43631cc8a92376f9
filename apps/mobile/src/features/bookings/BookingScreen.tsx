import { toTaiwanDate, toTaiwanTime } from '@twinrail/planner';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  Row,
  StackHeader,
  TAB_CONTENT_STYLE,
  Text,
  TrainBadge,
} from '../../components';
import { getAlightStop, getBoardStop } from '../../domain/journey';
import { useLocale } from '../../i18n';
import { useOpenScreen, type StackScreenProps } from '../../navigation';
import { createStyles, MAX_TITLE_FONT_SCALE, SPACING } from '../../theme';
import { TimetablePlaceholder } from '../timetable/TimetablePlaceholder';
import { useTimetableStore } from '../timetable/timetableStore';
import { OperatorPage } from './OperatorPage';

/** Neither operator's page can be prefilled, so the leg stays in view above it. */
export function BookingScreen({ route: { params } }: StackScreenProps<'Booking'>): ReactNode {
  const { t, language, formatDate, formatName } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openScreen = useOpenScreen();
  const { leg } = params;
  const operator = useTimetableStore((state) =>
    state.current?.snapshot.operators.find(({ id }) => id === leg.operator),
  );
  const departure = `${formatName(getBoardStop(leg))} ${toTaiwanTime(leg.depAt)}`;
  const arrival = `${formatName(getAlightStop(leg))} ${toTaiwanTime(leg.arrAt)}`;

  return (
    <Column fill>
      <StackHeader
        title={t('bookingPage.title')}
        subtitle={t(`rail.operatorName.${leg.operator}`)}
      />
      <Column accessible gap="xs" style={styles.summary}>
        <Row wrap>
          <TrainBadge train={leg} showsType />
          <Text variant="secondaryStrong" color="textMuted">
            {formatDate(toTaiwanDate(leg.depAt))}
          </Text>
        </Row>
        <Text
          variant="name"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >{`${departure} → ${arrival}`}</Text>
      </Column>

      {operator ? (
        <OperatorPage url={language === 'en' ? operator.bookingUrlEn : operator.bookingUrlZh} />
      ) : (
        <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
          <TimetablePlaceholder />
        </ScrollView>
      )}

      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        <Button
          icon={Ticket}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          label={t('bookingPage.saveCode')}
          onPress={() => openScreen('BookingForm', params)}
        />
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  summary: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
