import * as Haptics from 'expo-haptics';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Divider, Icon, IconButton, Row } from '../../components';
import { summarizeStation } from '../../domain/station';
import { useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { StationPicker } from '../stations/StationPicker';
import { EndpointMarker } from './EndpointMarker';
import { updatePlanStations, type PlanStations, type StationRole } from './planStore';
import { StationButton } from './StationButton';

export function StationFields({
  stations: { from, to, via },
}: {
  stations: PlanStations;
}): ReactNode {
  const { t } = useLocale();
  const [pickerRole, setPickerRole] = useState<StationRole | null>(null);

  function swapStations(): void {
    void Haptics.selectionAsync();
    updatePlanStations({ from: to, to: from });
  }

  return (
    <Column style={styles.fields}>
      <Row gap="md">
        <Column fill>
          <Row gap="md" align="stretch">
            <EndpointMarker stationRole="from" />
            <Column fill>
              <StationButton stationRole="from" station={from} onPress={setPickerRole} />
              <Divider />
            </Column>
          </Row>
          <Row gap="md" align="stretch">
            <EndpointMarker stationRole="to" />
            <Column fill>
              <StationButton stationRole="to" station={to} onPress={setPickerRole} />
            </Column>
          </Row>
        </Column>
        <IconButton isOutlined icon={ArrowUpDown} label={t('plan.swap')} onPress={swapStations} />
      </Row>

      {via ? (
        <Row gap="md">
          <Icon icon={Shuffle} />
          <Column fill>
            <Divider />
            <StationButton stationRole="via" station={via} onPress={setPickerRole} />
          </Column>
          <IconButton
            icon={X}
            color="textMuted"
            label={t('plan.removeVia')}
            onPress={() => updatePlanStations({ via: null })}
          />
        </Row>
      ) : (
        <Button
          variant="plain"
          size="compact"
          icon={Plus}
          label={t('plan.addVia')}
          onPress={() => setPickerRole('via')}
          style={styles.addVia}
        />
      )}

      {pickerRole && (
        <StationPicker
          title={t(`plan.prompt.${pickerRole}`)}
          onSelect={(station) => updatePlanStations({ [pickerRole]: summarizeStation(station) })}
          onClose={() => setPickerRole(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch padding overlaps the card's.
  fields: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  addVia: { alignSelf: 'flex-start', gap: 14, paddingLeft: 1 },
});
