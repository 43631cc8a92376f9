import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={36} color="primary" />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Column gap="sm" style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="outlined" {...secondaryAction} />}
        </Column>
      )}
      {children}
    </Column>
  );
}

export function LoadingState({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column accessible aria-busy gap="md" align="center" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  iconCircle: {
    padding: SPACING.xl,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryMuted,
  },
  text: { flexShrink: 0, maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, marginTop: SPACING.lg },
}));
