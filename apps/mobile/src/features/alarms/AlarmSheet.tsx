import { getElement, toTaiwanTime } from '@twinrail/planner';
import Bell from 'lucide-react-native/icons/bell';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  FieldError,
  Icon,
  IconText,
  ListRow,
  Row,
  Sheet,
  showToast,
  Switch,
} from '../../components';
import { getAlightStop } from '../../domain/journey';
import { useLocale, type Locale } from '../../i18n';
import { AlarmError, useServices } from '../../services';
import type { TripLegReference } from '../trips/trip';
import { computeFireAt, DEFAULT_LEAD_MINUTES } from './alarm';
import { cancelAlarm, playTestSound, setAlarm } from './alarmActions';
import { useLegAlarm } from './alarmStore';
import { LeadTimePicker } from './LeadTimePicker';
import { PermissionNotice } from './PermissionNotice';
import { useAlarmIndicator } from './useAlarmIndicator';

/** Returns null for a missing permission, which `PermissionNotice` explains. */
function describeError({ t }: Locale, error: unknown): string | null {
  if (!(error instanceof AlarmError)) return t('common.writeFailed');
  return error.reason === 'tooLate' || error.reason === 'limitReached'
    ? t(`alarms.${error.reason}`)
    : null;
}

export function AlarmSheet({
  onClose,
  ...tripLeg
}: TripLegReference & { onClose: () => void }): ReactNode {
  const locale = useLocale();
  const { t, formatName, formatTrain } = locale;
  const services = useServices();
  const leg = getElement(tripLeg.trip.legs, tripLeg.legIndex);
  const indicator = useAlarmIndicator(leg.id);
  const storedLeadMinutes = useLegAlarm(leg.id)?.leadMinutes;
  const [leadMinutes, setLeadMinutes] = useState(storedLeadMinutes ?? DEFAULT_LEAD_MINUTES);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const time = toTaiwanTime(computeFireAt(leg.arrAt, leadMinutes));

  function showOutcome(operation: Promise<void>): void {
    setErrorMessage(null);
    operation.catch((error: unknown) => setErrorMessage(describeError(locale, error)));
  }

  async function setAlarmAndClose(): Promise<void> {
    await setAlarm(services, tripLeg, leadMinutes);
    onClose();
    showToast('success', t('alarms.confirmation', { time }));
  }

  function toggleAlarm(isOn: boolean): void {
    showOutcome(isOn ? setAlarm(services, tripLeg, leadMinutes) : cancelAlarm(services, tripLeg));
  }

  function changeLeadTime(minutes: number): void {
    setLeadMinutes(minutes);
    setErrorMessage(null);
  }

  return (
    <Sheet
      title={t('alarms.title')}
      subtitle={t('alarms.arrival', {
        train: formatTrain(leg),
        station: formatName(getAlightStop(leg)),
        time: toTaiwanTime(leg.arrAt),
      })}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== null && <FieldError message={errorMessage} />}
          <Button
            icon={Bell}
            label={t('alarms.set', { time })}
            onPress={() => showOutcome(setAlarmAndClose())}
          />
        </>
      }
    >
      <PermissionNotice />
      <Card>
        <ListRow
          leading={<Icon icon={indicator.icon} color={indicator.color} />}
          title={indicator.status === 'off' ? t('alarms.none') : indicator.label}
          trailing={
            <Switch
              label={t('alarms.title')}
              isOn={indicator.status === 'set' || indicator.status === 'atRisk'}
              onChange={toggleAlarm}
            />
          }
        />
      </Card>
      <LeadTimePicker minutes={leadMinutes} onChange={changeLeadTime} />
      <Row wrap justify="space-between">
        <IconText icon={Volume}>{t('alarms.soundHint')}</IconText>
        <Button
          variant="link"
          size="compact"
          label={t('alarms.testSound')}
          onPress={() => showOutcome(playTestSound(services))}
        />
      </Row>
    </Sheet>
  );
}
