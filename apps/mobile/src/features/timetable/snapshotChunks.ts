import { omit } from 'es-toolkit/object/omit';

import type { TimetableSnapshot } from '../../api/generated';

const MAX_CHUNK_BYTES = 512_000;

const TABLE_NAMES = ['stations', 'lines', 'stationPairs', 'trainTypes', 'trains', 'fares'] as const;

type SnapshotPart = Partial<TimetableSnapshot>;

function encodeTable(tableName: string, rows: readonly unknown[]): string[] {
  const text = JSON.stringify({ [tableName]: rows });
  if (rows.length <= 1 || countUtf8Bytes(text) <= MAX_CHUNK_BYTES) return [text];

  const middle = Math.ceil(rows.length / 2);
  return [rows.slice(0, middle), rows.slice(middle)].flatMap((half) =>
    encodeTable(tableName, half),
  );
}

/** An upper bound: a code unit outside ASCII takes at most three bytes. */
function countUtf8Bytes(text: string): number {
  return text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);
}

/** Splits a snapshot into JSON texts: its scalar fields, then each table in one or more parts. */
export function encodeChunks(snapshot: TimetableSnapshot): string[] {
  return [
    JSON.stringify(omit(snapshot, TABLE_NAMES)),
    ...TABLE_NAMES.flatMap((tableName) => encodeTable(tableName, snapshot[tableName])),
  ];
}

/** The inverse of `encodeChunks`. The caller has verified that `chunks` are unchanged. */
export function decodeChunks(chunks: readonly string[]): TimetableSnapshot {
  const parts = chunks.map((text) => JSON.parse(text) as SnapshotPart);
  const tables = TABLE_NAMES.map((tableName) => [
    tableName,
    parts.flatMap((part): unknown[] => part[tableName] ?? []),
  ]);
  return { ...parts[0], ...Object.fromEntries(tables) } as TimetableSnapshot;
}
