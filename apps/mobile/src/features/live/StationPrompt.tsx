import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, TAB_CONTENT_STYLE } from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import type { LocationFailure } from './locateStation';

interface StationPromptProps {
  /** Undefined while the position is being read. */
  failure: LocationFailure | undefined;
  onChoose: () => void;
  onLocate: () => void;
}

export function StationPrompt({ failure, onChoose, onLocate }: StationPromptProps): ReactNode {
  const { t } = useLocale();
  const { openAppSettings, reportError } = useServices();
  const locationAction =
    failure === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => void openAppSettings().catch(reportError),
        }
      : { icon: LocateFixed, label: t('live.useLocation'), onPress: onLocate };

  return (
    <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
      <EmptyState
        icon={TrainFront}
        title={t('live.prompt')}
        message={t(`live.location.${failure ?? 'locating'}`)}
        action={{ label: t('stations.choose'), onPress: onChoose }}
        secondaryAction={failure && locationAction}
      />
    </ScrollView>
  );
}
