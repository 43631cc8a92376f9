import type { Operator, TrainType } from '@twinrail/planner';
import type { TFunction } from 'i18next';

import type { BilingualName, StationSummary } from '../domain/station';
import type { Language } from './language';

const FARE_FORMAT = new Intl.NumberFormat('en-US');
const MAX_TITLE_NAME_LENGTH = 16;

export interface TrainLabel {
  operator: Operator;
  trainNumber: string;
  /** Null for a train that the rider typed in and the timetable does not list. */
  trainType: TrainType | null;
}

export interface RailFormatters {
  /** "NT$1,509" or "fare unavailable" */
  formatFare: (fareNtd: number | null) => string;
  /** "1509 New Taiwan dollars", for screen readers. */
  formatSpokenFare: (fareNtd: number | null) => string;
  formatName: (name: BilingualName) => string;
  /** The name in the other language. */
  formatOtherName: (name: BilingualName) => string;
  /** "Tainan" or "HSR Tainan": most high-speed stations have a distant conventional namesake. */
  formatStation: (station: StationSummary) => string;
  /** "TRA Tainan" or "HSR Tainan" */
  formatStationWithOperator: (station: StationSummary) => string;
  /** "Ruifang → HSR Tainan" */
  formatEndpoints: (from: StationSummary, to: StationSummary) => string;
  /** "Chang Jung… → Tainan", for a one-line header. */
  formatEndpointsTitle: (from: StationSummary, to: StationSummary) => string;
  /** "TRA Express 207" */
  formatTrain: (train: TrainLabel) => string;
  /** "Tze-Chiang 3000 · 207" */
  formatTrainWithType: (train: TrainLabel) => string;
  /** "Direct" or "2 transfers" */
  formatTransfers: (transferCount: number) => string;
  /** "wait 75 min" */
  formatWait: (minutes: number) => string;
  /** "TRA + HSR" */
  formatModes: (modes: readonly Operator[]) => string;
}

export function stripLeadingZeros(trainNumber: string): string {
  return trainNumber.replace(/^0+(?=\d)/, '');
}

function shortenName(name: string): string {
  return name.length > MAX_TITLE_NAME_LENGTH ? `${name.split(' ', 2).join(' ')}…` : name;
}

export function createRailFormatters(t: TFunction, language: Language): RailFormatters {
  const isEnglish = language === 'en';

  function formatName({ nameZh, nameEn }: BilingualName): string {
    return isEnglish ? nameEn : nameZh;
  }

  function formatStationWithOperator(station: StationSummary): string {
    return t(`rail.stationOf.${station.operator}`, { name: formatName(station) });
  }

  function formatStation(station: StationSummary): string {
    return station.operator === 'HSR' ? formatStationWithOperator(station) : formatName(station);
  }

  function formatTrainWithType({ operator, trainNumber, trainType }: TrainLabel): string {
    const typeName = trainType ? formatName(trainType) : t(`rail.operator.${operator}`);
    const separator = /\d$/.test(typeName) ? ' · ' : ' ';
    return typeName + separator + stripLeadingZeros(trainNumber);
  }

  return {
    formatFare: (fareNtd) =>
      fareNtd === null ? t('rail.fareUnavailable') : `NT$${FARE_FORMAT.format(fareNtd)}`,
    formatSpokenFare: (fareNtd) =>
      fareNtd === null ? t('rail.fareUnavailable') : t('units.spoken.fare', { fareNtd }),
    formatName,
    formatOtherName: ({ nameZh, nameEn }) => (isEnglish ? nameZh : nameEn),
    formatStation,
    formatStationWithOperator,
    formatEndpoints: (from, to) => `${formatStation(from)} → ${formatStation(to)}`,
    formatEndpointsTitle: (from, to) => [from, to].map(formatStation).map(shortenName).join(' → '),
    formatTrain(train) {
      const category = train.trainType?.category;
      // Chinese type names are short and familiar; the romanised ones are neither.
      return isEnglish && (category === 'express' || category === 'local')
        ? `${t(`rail.category.${category}`)} ${stripLeadingZeros(train.trainNumber)}`
        : formatTrainWithType(train);
    },
    formatTrainWithType,
    formatTransfers: (count) => (count === 0 ? t('rail.direct') : t('rail.transfers', { count })),
    formatWait: (minutes) =>
      t('rail.wait', { duration: t('units.short.minutes', { count: minutes }) }),
    formatModes: ([firstMode, secondMode]) =>
      firstMode && !secondMode ? t(`rail.operator.${firstMode}`) : t('rail.bothOperators'),
  };
}
