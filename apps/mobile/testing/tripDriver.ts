import { screen } from '@testing-library/react-native';
import { toIsoInstant } from '@twinrail/planner';

import type { DelayReport } from '../src/api/generated';
import { findTripOfJourney } from '../src/features/trips/trip';
import { saveTrip, useTripStore } from '../src/features/trips/tripStore';
import { launchApp, openTab, pressControl } from './appDriver';
import { createTestServices, type TestServices } from './createTestServices';
import { buildJourney } from './testNetwork';

export async function seedTrip(services: TestServices, journey = buildJourney()) {
  await saveTrip(services, journey);
  return findTripOfJourney(useTripStore.getState().records, journey);
}

/** Makes the server answer with a report that is fresh at the current time. */
export function publishDelays({ server, clock }: TestServices, report: Partial<DelayReport>) {
  server.delays = { ...server.delays, updatedAt: toIsoInstant(clock.now()), ...report };
}

/** Saves `journey`, launches the app and opens My Trips. */
export async function openTrips(services = createTestServices(), journey = buildJourney()) {
  await seedTrip(services, journey);
  await launchApp(services);
  await openTab('My Trips');
  return services;
}

export async function openTripDetail(services = createTestServices(), journey = buildJourney()) {
  await openTrips(services, journey);
  await pressControl(new RegExp(`^${journey.from.nameEn} →`));
  return services;
}

/** `train` is a type and a number, as in "Puyuma 207". */
export function getLegButton(train: string) {
  return screen.getByRole('button', { name: new RegExp(`^${train}, from`) });
}
