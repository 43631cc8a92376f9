import { reportWrite, useConfirmation } from '../../components';
import type { Journey } from '../../domain/journey';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { deleteTripAlarms } from '../alarms/alarmActions';
import type { Trip } from './trip';
import { removeTrip, saveTrip } from './tripStore';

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
    // Alarms go first: one that outlived its trip could not be switched off.
    const deletion = deleteTripAlarms(services, trip).then(() => removeTrip(trip));
    return reportWrite(deletion, t('trips.deleted'));
  };
}
