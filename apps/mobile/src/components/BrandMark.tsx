import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import markImage from '../../assets/mark.png';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The logotype, the same in both languages. */
export function BrandMark(): ReactNode {
  return (
    <Row accessible role="heading" aria-label="Twinrail 雙鐵行">
      <Image source={markImage} style={styles.mark} />
      <Column>
        <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          雙鐵行
        </Text>
        <Text
          variant="badge"
          color="highSpeed"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.latinName}
        >
          TWINRAIL
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 38, height: 38, borderRadius: RADIUS.compact },
  latinName: { fontSize: 10, lineHeight: 12, letterSpacing: 1.4 },
});
