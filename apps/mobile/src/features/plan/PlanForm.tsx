import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import { Button, Card, Column, FieldError, TimeZoneNote } from '../../components';
import { useLocale } from '../../i18n';
import { useNow } from '../../services';
import { DEPART_NOW } from '../results/schedule';
import { useRunSearch } from '../results/useRunSearch';
import { useSettingsStore } from '../settings/settingsStore';
import { useTimetable } from '../timetable/timetableStore';
import { findPlanError } from './findPlanError';
import { usePlanStore } from './planStore';
import { ScheduleFields } from './ScheduleFields';
import { StationFields } from './StationFields';
import { usePreparedSearch } from './usePreparedSearch';

export function PlanForm(): ReactNode {
  const { t } = useLocale();
  const runSearch = useRunSearch();
  const stations = usePlanStore();
  const modes = useSettingsStore((settings) => settings.modes);
  const [schedule, setSchedule] = useState(DEPART_NOW);
  const [showsError, setShowsError] = useState(false);
  const error = findPlanError(useTimetable(), stations, schedule, useNow());

  const { from, to, via } = stations;
  const search = from && to && !error ? { from, to, via, modes } : null;
  usePreparedSearch(search, schedule);

  function submitSearch(): void {
    setShowsError(!search);
    if (search) runSearch(search, schedule);
  }

  return (
    <Card isPadded>
      <Column gap="md">
        <StationFields stations={stations} />
        <ScheduleFields schedule={schedule} onChange={setSchedule} />
        <TimeZoneNote />
        {showsError && error && <FieldError message={t(`plan.error.${error}`)} />}
        <Button icon={Search} label={t('plan.search')} onPress={submitSearch} />
      </Column>
    </Card>
  );
}
