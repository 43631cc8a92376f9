import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services';
import { SPACING } from '../theme';

/** Takes no space when the ad fails or the build has no vendor. */
export function AdBanner(): ReactNode {
  const { AdSlot } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (!AdSlot || hasFailed) return null;

  return (
    <View style={styles.slot}>
      <AdSlot onError={() => setHasFailed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { paddingTop: SPACING.md } });
