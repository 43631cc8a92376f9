import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, DashedLine, Icon } from '../../components';
import { SPACING } from '../../theme';

/** From the top of a station's row to the first line of its name. */
const MARKER_OFFSET = 33;

/** A station's icon, with its row's part of the dashed line that joins From and To. */
export function EndpointMarker({ stationRole }: { stationRole: 'from' | 'to' }): ReactNode {
  return stationRole === 'from' ? (
    <Column gap="xs" align="center" style={styles.from}>
      <Icon icon={CircleDot} color="primary" />
      <DashedLine isVertical />
    </Column>
  ) : (
    <Column>
      <Column align="center" style={styles.lineAboveMarker}>
        <DashedLine isVertical />
      </Column>
      <Icon icon={MapPin} color="highSpeed" />
    </Column>
  );
}

const styles = StyleSheet.create({
  from: { paddingTop: MARKER_OFFSET },
  lineAboveMarker: { height: MARKER_OFFSET, paddingBottom: SPACING.xs },
});
