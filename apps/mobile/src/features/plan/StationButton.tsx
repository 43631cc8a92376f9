import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OperatorBadge, Row, Text, Touchable } from '../../components';
import type { StationSummary } from '../../domain/station';
import { useLocale } from '../../i18n';
import { MAX_TITLE_FONT_SCALE } from '../../theme';
import type { StationRole } from './planStore';

interface StationButtonProps {
  stationRole: StationRole;
  station: StationSummary | null;
  onPress: (stationRole: StationRole) => void;
}

export function StationButton({ stationRole, station, onPress }: StationButtonProps): ReactNode {
  const { t, formatName, formatOtherName, formatStation } = useLocale();
  const label = t(`plan.label.${stationRole}`);

  return (
    <Touchable
      aria-label={`${label}: ${station ? formatStation(station) : t('stations.choose')}`}
      onPress={() => onPress(stationRole)}
      style={styles.button}
    >
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      {station ? (
        <Row wrap>
          <Text variant="time" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {formatName(station)}
          </Text>
          <OperatorBadge operator={station.operator} />
          <Text variant="secondary" color="textMuted">
            {formatOtherName(station)}
          </Text>
        </Row>
      ) : (
        <Text
          variant="time"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          color="textMuted"
          style={styles.placeholder}
        >
          {t(`plan.prompt.${stationRole}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: 10 },
  placeholder: { fontSize: 20, fontWeight: '500' },
});
