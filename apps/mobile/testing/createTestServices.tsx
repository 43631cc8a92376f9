import { randomUUID } from 'node:crypto';
import { TAIWAN_UTC_OFFSET_MINUTES, toIsoInstant } from '@twinrail/planner';
import { RefreshControl, Switch, View } from 'react-native';

import { createStandInServices } from '../dev/standIns/createStandInServices';
import { setSwitches } from '../dev/switches';
import { createFakeServer } from './createFakeServer';
import { hashText } from './hashText';
import { getInstant } from './testNetwork';

export function setClock(time: string, date?: string) {
  setSwitches({ now: toIsoInstant(getInstant(time, date)) });
}

/** The stand-ins of `dev/` on a fake server, in Taiwan, with the clock at 09:00 today. */
export function createTestServices() {
  setClock('09:00');
  const server = createFakeServer();
  const services = createStandInServices('https://api.example', server.transport, {
    createId: randomUUID,
    hashText,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    RefreshControl,
    Switch,
  });
  const clock = { ...services.clock, getUtcOffsetMinutes: () => TAIWAN_UTC_OFFSET_MINUTES };
  return { ...services, clock, server, reportError: jest.fn() };
}

export type TestServices = ReturnType<typeof createTestServices>;
