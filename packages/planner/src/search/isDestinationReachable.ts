import type { Stop } from '../network/network';
import { MAX_TRANSFER_MINUTES } from '../rules';
import type { SearchContext } from './searchContext';

/** Whether any number of transfers leads from the window to the destination by `lastArrival`. */
export function isDestinationReachable(context: SearchContext, lastArrival: number): boolean {
  const { origin, windowStart, windowEnd, isRunAllowed, canTransfer } = context;
  const destinationStops = new Set(context.destinationStops);
  // A Set's iteration includes the elements added during it, which makes this breadth-first.
  const departedStops = new Set<Stop>(context.listBoardingStops(windowStart, windowEnd));

  for (const { next: alight } of departedStops) {
    if (!alight || alight.arrival > lastArrival || alight.group === origin) continue;
    if (destinationStops.has(alight)) return true;

    departedStops.add(alight);
    const lastDeparture = alight.arrival + MAX_TRANSFER_MINUTES;
    let board = alight.firstConnection;
    for (; board && board.departure <= lastDeparture; board = board.nextDeparture) {
      if (!departedStops.has(board) && isRunAllowed(board.run) && canTransfer(alight, board)) {
        departedStops.add(board);
      }
    }
  }
  return false;
}
