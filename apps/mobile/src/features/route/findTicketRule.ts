import type { TrainType } from '@twinrail/planner';

export type TicketRule = 'unreserved' | 'noIcCard';

/** What a rider must know before boarding. Nobody expects to tap an IC card on the high-speed line. */
export function findTicketRule({
  category,
  isBookable,
  acceptsIcCard,
}: TrainType): TicketRule | undefined {
  if (!isBookable) return 'unreserved';
  return category !== 'highSpeed' && !acceptsIcCard ? 'noIcCard' : undefined;
}
