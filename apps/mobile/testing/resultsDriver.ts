import { screen } from '@testing-library/react-native';

export function listRouteCards() {
  return screen.queryAllByRole('button', { name: /^departs/ });
}

/** The departure time of each route card, from the top. */
export function listDepartureTimes() {
  return listRouteCards().map((card) => card.props.accessibilityLabel.match(/\d\d:\d\d/)[0]);
}
