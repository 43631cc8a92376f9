import { getElement, sortRoutes, type Route } from '@twinrail/planner';
import type { ReactNode } from 'react';

import { Row, Text, Touchable } from '../../components';
import { useLocale, type Locale } from '../../i18n';
import { createStyles, RADIUS, SPACING, useIsNarrow } from '../../theme';
import type { Sorting } from './SortSheet';

const HIGHLIGHT_ORDERS = ['duration', 'fare', 'transfers'] as const;
const MIN_WIDTH_FOR_FULL_SPACING = 350;

function formatBestValue(
  locale: Locale,
  routes: readonly Route[],
  order: (typeof HIGHLIGHT_ORDERS)[number],
): [text: string, spokenText: string] {
  const { totalMinutes, totalFareNtd, transferCount } = getElement(sortRoutes(routes, order), 0);
  switch (order) {
    case 'duration':
      return [locale.formatDuration(totalMinutes), locale.formatSpokenDuration(totalMinutes)];
    case 'fare':
      return [locale.formatFare(totalFareNtd), locale.formatSpokenFare(totalFareNtd)];
    case 'transfers':
      return [locale.formatTransfers(transferCount), locale.formatTransfers(transferCount)];
  }
}

/** The best value of three sorts. Pressing one applies its sort, and pressing it again undoes that. */
export function RouteHighlights({
  routes,
  sortOrder,
  onSort,
}: Sorting & { routes: readonly Route[] }): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const spacing = useIsNarrow(MIN_WIDTH_FOR_FULL_SPACING) ? SPACING.xs : SPACING.sm;

  return (
    <Row wrap gap={spacing} align="stretch">
      {HIGHLIGHT_ORDERS.map((order) => {
        const isSelected = order === sortOrder;
        const label = locale.t(`results.highlight.${order}`);
        const [text, spokenText] = formatBestValue(locale, routes, order);
        return (
          <Touchable
            key={order}
            aria-label={`${label}: ${spokenText}`}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSort(isSelected ? 'departure' : order)}
            style={[
              styles.highlight,
              { paddingHorizontal: spacing + 2 },
              isSelected && styles.selected,
            ]}
          >
            <Text variant="secondary" color={isSelected ? 'primary' : 'textMuted'}>
              {label}
            </Text>
            <Text variant="label" color={isSelected ? 'primary' : 'text'}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  highlight: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
