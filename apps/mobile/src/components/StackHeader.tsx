import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE, useIsNarrow, type ColorName } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The back button and the header's own margins. */
const RESERVED_WIDTH = 80;
const MIN_WIDTH_FOR_BUTTON_LABELS = 360;

const TITLE_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.75,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

export interface HeaderAction {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  /** Shows a labelled button in place of the bare icon when there is room. */
  button?: Pick<ButtonProps, 'label' | 'variant'>;
  onPress: () => void;
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  actions?: HeaderAction[];
}

function HeaderButton({ button, label, ...props }: HeaderAction): ReactNode {
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_BUTTON_LABELS);
  if (!button || isNarrow) return <IconButton label={label} {...props} />;
  return (
    <Button
      size="compact"
      aria-label={label}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...button}
      {...props}
    />
  );
}

/** Fills the native header of the stack screen that renders it. */
export function StackHeader({ title, subtitle, actions }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  // The native header does not shrink a custom title to fit beside the actions.
  const maxWidth = useWindowDimensions().width - RESERVED_WIDTH - actionsWidth;

  useLayoutEffect(() => {
    const actionRow = actions && (
      <Row
        gap="xs"
        testID="header-actions"
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
      >
        {actions.map((action, index) => (
          <HeaderButton key={index} {...action} />
        ))}
      </Row>
    );

    navigation.setOptions({
      title,
      headerTitle: () => (
        <Column style={{ maxWidth }}>
          <Text {...TITLE_TEXT_PROPS} role="heading" variant="name">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text {...TITLE_TEXT_PROPS} variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
      ),
      headerRight: actionRow && (() => actionRow),
      // iOS 26 would draw its glass capsule behind buttons that have their own background.
      unstable_headerRightItems:
        actionRow && (() => [{ type: 'custom', element: actionRow, hidesSharedBackground: true }]),
    });
  }, [navigation, title, subtitle, actions, maxWidth]);

  return null;
}
