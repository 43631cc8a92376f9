import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, TAB_CONTENT_STYLE } from '../components';
import { useLocale } from '../i18n';
import { createStyles } from '../theme';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();
  return (
    <SafeAreaView style={useStyles().screen}>
      <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
