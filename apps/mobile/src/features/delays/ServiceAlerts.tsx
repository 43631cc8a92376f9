import type { Operator } from '@twinrail/planner';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import type { ServiceAlert } from '../../api/generated';
import { Notice, Sheet, Text } from '../../components';
import { useLocale } from '../../i18n';

function AlertBanner({ alert }: { alert: ServiceAlert }): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const heading = t(`delays.alert.${alert.severity}`, {
    operator: t(`rail.operator.${alert.operator}`),
  });
  const detailsAction = { label: t('delays.alert.details'), onPress: () => setIsExpanded(true) };

  return (
    <>
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title={heading}
        message={alert.title}
        action={alert.description === '' ? undefined : detailsAction}
      />
      {isExpanded && (
        <Sheet title={heading} onClose={() => setIsExpanded(false)}>
          <Text variant="label" selectable>
            {alert.title}
          </Text>
          <Text selectable>{alert.description}</Text>
        </Sheet>
      )}
    </>
  );
}

interface ServiceAlertsProps {
  alerts: readonly ServiceAlert[];
  operators: readonly Operator[];
}

export function ServiceAlerts({ alerts, operators }: ServiceAlertsProps): ReactNode {
  return alerts
    .filter((alert) => operators.includes(alert.operator))
    .map((alert) => <AlertBanner key={alert.id} alert={alert} />);
}
