import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet, type Insets } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import {
  launchApp,
  openTab,
  pressControl,
  runSearch,
  waitUntilIdle,
} from '../../testing/appDriver';
import { buildBooking } from '../../testing/travelFixtures';
import { saveBooking } from '../features/bookings/bookingStore';
import { TabNavigator } from './TabNavigator';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;

// The one test opens 20 screens.
jest.setTimeout(180_000);

async function closeScreens(screenCount = 1) {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  act(() => navigation.pop(screenCount));
  await waitUntilIdle();
}

/** Each visit starts where the previous one ended. */
const VISITS: [screenName: string, ...steps: (() => Promise<unknown>)[]][] = [
  ['Plan', launchApp],
  ['Station Picker', () => pressControl(/^From:/)],
  ['Options', () => pressControl('Cancel'), () => pressControl(/^Options/)],
  ['Settings', () => pressControl('Language, appearance and about')],
  ['Results', closeScreens, runSearch],
  ['Sort', () => pressControl(/^Sort/)],
  ['Route Detail', () => pressControl('Done'), () => pressControl(/^departs 09:30/)],
  ['Booking', () => pressControl('Save'), () => pressControl('Book this leg')],
  ['Booking form of a leg', () => pressControl('Save booking code')],
  ['Train Stops', () => closeScreens(2), () => pressControl(/^Puyuma 207, from/)],
  ['Alarm Setup', () => pressControl(/alarm/i)],
  ['My Trips', () => closeScreens(3), () => openTab('My Trips')],
  ['Trip Detail', () => pressControl(/^Ruifang → Tainan/)],
  ['Live Board prompt', closeScreens, () => openTab('Live Board')],
  ['Live Board', () => pressControl('Use my location')],
  ['History', () => openTab('History')],
  ['Plan with a pinned route', () => pressControl(/^Pin/), () => openTab('Plan')],
  ['Bookings', () => openTab('Bookings')],
  ['Empty booking form', () => pressControl('Add a booking')],
  ['Booking menu', closeScreens, () => pressControl('More actions for AB12')],
];

function listPressables() {
  return screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      node.props.accessible &&
      node.props.onClick &&
      node.type !== 'TextInput' &&
      !isHiddenFromAccessibility(node),
  );
}

function toInsets(hitSlop: number | Insets = 0): Insets {
  if (typeof hitSlop !== 'number') return hitSlop;
  return { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop };
}

/** Jest computes no layout, so a side that only the content decides is left out. */
function listDeclaredSizes({ props }: ReactTestInstance) {
  const { width, minWidth, height, minHeight } = StyleSheet.flatten(props.style) ?? {};
  const { top = 0, bottom = 0, left = 0, right = 0 } = toInsets(props.hitSlop);
  return [(width ?? minWidth) + left + right, (height ?? minHeight) + top + bottom].filter(
    Number.isFinite,
  );
}

function listViolations() {
  const pressables = listPressables();
  if (pressables.length === 0) return ['has no pressable'];

  const namedControls = screen.queryAllByRole(CONTROL_ROLES, { name: /\S/ });
  return pressables.flatMap((pressable, index) => {
    const label = pressable.props.accessibilityLabel ?? `pressable ${index}`;
    if (!namedControls.includes(pressable)) return [`${label} lacks a role or a name`];
    return listDeclaredSizes(pressable)
      .filter((size) => size < MIN_TARGET_SIZE)
      .map((size) => `${label} has a side of ${size} pt`);
  });
}

it('gives every pressable on every screen a role, a name and a 44 pt target', async () => {
  await saveBooking(buildBooking());
  const violations: string[] = [];

  for (const [screenName, ...steps] of VISITS) {
    for (const runStep of steps) await runStep();
    violations.push(...listViolations().map((violation) => `${screenName}: ${violation}`));
  }

  expect(violations).toEqual([]);
});
