import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteQuery } from '@twinrail/planner';

import type { Journey, JourneyLeg } from '../domain/journey';
import type { TrainDetails } from '../domain/train';

export type TabParams = Record<'Plan' | 'Trips' | 'LiveBoard' | 'Bookings' | 'History', undefined>;

/** `legId` is null unless the leg belongs to a saved trip. */
export interface LegParams {
  leg: JourneyLeg;
  legId: string | null;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Results: { query: RouteQuery };
  RouteDetail: { journey: Journey };
  TripDetail: { tripId: string };
  LegStops: LegParams;
  TrainStops: { train: TrainDetails; stopIndex: number };
  Booking: LegParams;
  BookingForm: LegParams | { bookingId: string } | undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
