import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, RADIUS, SPACING, TYPOGRAPHY, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconText } from './IconText';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert">
      <IconText icon={CircleAlert} color="danger">
        {message}
      </IconText>
    </View>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="secondaryStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  label,
  icon,
  trailing,
  isInvalid = false,
  style,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon icon={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

interface SelectButtonProps extends TouchableProps {
  label: string;
  value: string;
  icon: LucideIcon;
  isInvalid?: boolean;
}

/** Shows a value, and opens its picker when pressed. */
export function SelectButton({
  label,
  value,
  icon,
  isInvalid = false,
  style,
  ...props
}: SelectButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      {...props}
      style={[styles.frame, isInvalid && styles.invalid, style]}
    >
      <Icon icon={icon} size={18} />
      <Text variant="label">{value}</Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The frame draws the focus ring.
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
