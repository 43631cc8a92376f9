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
/** An icon button and a labelled one. */
const LABELLED_ACTIONS_WIDTH = 140;
/** The mean width of a Latin letter at the title's full size. */
const TITLE_CHARACTER_WIDTH = 8.6;
/** A short title still needs room for its subtitle. */
const MIN_TITLE_LENGTH = 16;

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
  if (!button) return <IconButton label={label} {...props} />;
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

  // A long title first takes the room of the buttons' labels, and then gets smaller.
  const titleWidth = Math.max(title.length, MIN_TITLE_LENGTH) * TITLE_CHARACTER_WIDTH;
  const hidesButtonLabels = useIsNarrow(RESERVED_WIDTH + titleWidth + LABELLED_ACTIONS_WIDTH);
  const titleVariant = title.length * TITLE_CHARACTER_WIDTH > maxWidth ? 'secondaryStrong' : 'name';

  useLayoutEffect(() => {
    const actionRow = actions && (
      <Row
        gap="xs"
        testID="header-actions"
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
      >
        {actions.map((action, index) => (
          <HeaderButton
            key={index}
            {...action}
            button={hidesButtonLabels ? undefined : action.button}
          />
        ))}
      </Row>
    );

    navigation.setOptions({
      title,
      headerTitle: () => (
        <Column style={{ maxWidth }}>
          <Text {...TITLE_TEXT_PROPS} role="heading" variant={titleVariant} ellipsizeMode="middle">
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
  }, [navigation, title, subtitle, actions, maxWidth, hidesButtonLabels, titleVariant]);

  return null;
}
