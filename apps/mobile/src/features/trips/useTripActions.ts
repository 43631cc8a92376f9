import { reportWrite, useConfirmation } from '../../components';
import type { Journey } from '../../domain/journey';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { deleteTripWithAlarms } from '../alarms/alarmActions';
import type { Trip } from './trip';
import { saveTrip } from './tripStore';

/** Returns a function that saves a journey, tells the rider, and returns whether it succeeded. */
export function useSaveTrip(): (journey: Journey) => Promise<boolean> {
  const { t } = useLocale();
  const services = useServices();
  return (journey) => reportWrite(saveTrip(services, journey), t('trips.saved'));
}

/** Returns a function that deletes a trip after a confirmation, and returns whether it did. */
export function useDeleteTrip(): (trip: Trip) => Promise<boolean> {
  const { t, formatEndpoints } = useLocale();
  const services = useServices();
  const confirm = useConfirmation();

  return async (trip) => {
    if (!(await confirm('deleteTrip', formatEndpoints(trip.from, trip.to)))) return false;
    return reportWrite(deleteTripWithAlarms(services, trip), t('trips.deleted'));
  };
}
