import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, SectionTitle, Text } from '../../components';
import { useLocale } from '../../i18n';
import type { PageDirection } from './searchAdjacentPage';
import type { RoutePages } from './useRoutePages';

const PAGE_BUTTONS = [
  { direction: 'earlier', icon: ChevronUp },
  { direction: 'later', icon: ChevronDown },
] as const;

interface PagingControlsProps {
  pages: RoutePages;
  onLoadPage: (direction: PageDirection) => void;
}

export function PagingControls({
  pages: { canLoad, moreRoutes, loadMoreRoutes },
  onLoadPage,
}: PagingControlsProps): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="xs">
      <Row wrap>
        {PAGE_BUTTONS.map(({ direction, icon }) => (
          <Button
            key={direction}
            variant="outlined"
            icon={icon}
            label={t(`results.page.${direction}`)}
            disabled={!canLoad[direction]}
            onPress={() => onLoadPage(direction)}
            style={styles.pageButton}
          />
        ))}
      </Row>
      {canLoad.more && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('results.more.title')}
          onPress={loadMoreRoutes}
        />
      )}
      {moreRoutes && (
        <>
          <SectionTitle>{t('results.more.title')}</SectionTitle>
          <Text variant="secondary" color="textMuted" style={styles.hint}>
            {t(moreRoutes.length > 0 ? 'results.more.hint' : 'results.more.none')}
          </Text>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pageButton: { flexGrow: 1 }, hint: { paddingHorizontal: 2 } });
