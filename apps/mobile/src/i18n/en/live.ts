export const live = {
  prompt: 'Which station?',
  useLocation: 'Use my location',
  location: {
    undetermined:
      'Choose a station, or let Twinrail find the nearest. Your location stays on this phone.',
    locating: 'Finding your nearest station…',
    denied: 'Location is off for Twinrail. Pick a station to see its trains.',
    unavailable: 'Your location couldn’t be found. Pick a station to see its trains.',
    tooFar: 'There is no station near you. Pick a station to see its trains.',
  },
  changeStation: 'Change station: {{station}}',
  switchTo: 'Switch to {{station}}',
  updatedAt: 'Live · updated {{time}}',
  connecting: 'Getting live data…',
  noLiveData: 'no live data',
  noHighSpeedDelays: 'HSR publishes no delays',
  window: 'Next 2 hours',
  direction: {
    N: 'Northbound',
    S: 'Southbound',
  },
  towards: 'towards {{station}}',
  endsHere: 'ends here',
  noTrains: 'No trains in the next 2 hours',
  nextTrain: {
    today: 'Next: {{time}}',
    tomorrow: 'Next: {{time}} tomorrow',
  },
  trainNotCached: 'This train isn’t in your timetable yet. Update it in Settings.',
  outdated: {
    title: 'No timetable for today',
    message: 'Connect to update the timetable on this phone.',
  },
};
