import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { showToast, StackHeader, type HeaderAction } from '../../components';
import { getTravelDate, type Journey } from '../../domain/journey';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { formatShareText } from './formatShareText';

interface JourneyHeaderProps {
  journey: Journey;
  action: HeaderAction;
}

export function JourneyHeader({ journey, action }: JourneyHeaderProps): ReactNode {
  const locale = useLocale();
  const { t, formatDate, formatEndpointsTitle } = locale;
  const { shareText } = useServices();

  function shareJourney(): void {
    shareText(formatShareText(locale, journey)).catch(() =>
      showToast('error', t('route.shareFailed')),
    );
  }

  return (
    <StackHeader
      title={formatEndpointsTitle(journey.from, journey.to)}
      subtitle={formatDate(getTravelDate(journey))}
      actions={[{ icon: Share, label: t('route.share'), onPress: shareJourney }, action]}
    />
  );
}
