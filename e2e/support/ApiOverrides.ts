import type { Page } from '@playwright/test';

import type {
  DelayReport,
  ServiceAlert,
  TimetableSnapshot,
  TrainStatus,
} from '../../apps/mobile/src/api/generated/types.gen';
import { API_URL, FROZEN_TIME, TODAY } from './environment';

interface DelayOverrides {
  /** By the number of a TRA train that runs today. */
  trains?: Record<string, Partial<TrainStatus>>;
  alerts?: ServiceAlert[];
  updatedAt?: string;
}

export const SIGNAL_FAULT_ALERT: ServiceAlert = {
  id: 'signal-fault',
  operator: 'TRA',
  severity: 'disrupted',
  title: '七堵至汐止間號誌故障',
  description: '七堵至汐止間以單線雙向行車，各級列車預計延誤 10 至 20 分鐘，請旅客預留轉乘時間。',
};

/** Replaces server responses, for cases that the sample timetable does not have. */
export class ApiOverrides {
  constructor(private readonly page: Page) {}

  async setDelays({
    trains = {},
    alerts = [],
    updatedAt = FROZEN_TIME,
  }: DelayOverrides): Promise<void> {
    const report: DelayReport = {
      updatedAt,
      alerts,
      trains: Object.entries(trains).map(([trainNumber, status]) => ({
        operator: 'TRA',
        trainNumber,
        serviceDate: TODAY,
        delayMinutes: null,
        isCancelled: false,
        cancelledStationIds: [],
        platforms: [],
        ...status,
      })),
    };
    await this.page.route(`${API_URL}/delays`, (route) => route.fulfill({ json: report }));
  }

  /** Serves the server's timetable as a new version, with the fields that `getChanges` returns. */
  async editTimetable(
    getChanges: (snapshot: TimetableSnapshot) => Partial<TimetableSnapshot>,
  ): Promise<void> {
    const response = await this.page.request.get(`${API_URL}/timetable`);
    const snapshot = (await response.json()) as TimetableSnapshot;
    const json = { ...snapshot, ...getChanges(snapshot), version: `${snapshot.version}-edited` };
    await this.page.route(`${API_URL}/timetable*`, (route) => route.fulfill({ json }));
  }

  async retimeTrain(trainNumber: string, offsetMinutes: number): Promise<void> {
    const addOffset = (minutes: number): number => minutes + offsetMinutes;
    await this.editTimetable(({ trains }) => ({
      trains: trains.map((train) =>
        train.number === trainNumber
          ? {
              ...train,
              arrivalMinutes: train.arrivalMinutes.map(addOffset),
              departureMinutes: train.departureMinutes.map(addOffset),
            }
          : train,
      ),
    }));
  }

  async removeTrain(trainNumber: string): Promise<void> {
    await this.editTimetable(({ trains }) => ({
      trains: trains.filter((train) => train.number !== trainNumber),
    }));
  }
}
