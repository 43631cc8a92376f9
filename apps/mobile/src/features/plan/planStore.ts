import { z } from 'zod';

import { reportWrite } from '../../components';
import { stationSummarySchema } from '../../domain/station';
import { createValueStore } from '../../storage';

const planStationsSchema = z.object({
  from: stationSummarySchema.nullable(),
  to: stationSummarySchema.nullable(),
  via: stationSummarySchema.nullable(),
});

export type PlanStations = z.infer<typeof planStationsSchema>;
export type StationRole = keyof PlanStations;

/** The form keeps its stations' names, so that it paints before the timetable is read. */
const planStore = createValueStore<PlanStations>(
  { name: 'plan', formatVersion: 1, schema: planStationsSchema },
  { from: null, to: null, via: null },
);

export const { useStore: usePlanStore, loadValue: loadPlanStations } = planStore;

export function updatePlanStations(changes: Partial<PlanStations>): void {
  void reportWrite(planStore.updateValue(changes));
}
