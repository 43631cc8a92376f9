export const stops = {
  column: {
    station: 'Station',
    arrival: 'Arrives',
    departure: 'Departs',
  },
  mark: {
    board: 'Board',
    alight: 'Get off',
    station: 'This station',
  },
  origin: 'Starts',
  terminus: 'Ends',
  ticketRule: {
    unreserved: 'No booking needed',
    noIcCard: 'Ticket for this train required',
  },
  wheelchair: 'Wheelchair seats',
  bicycles: 'Bicycles allowed',
};
