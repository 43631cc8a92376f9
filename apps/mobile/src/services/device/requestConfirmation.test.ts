import { noop } from 'es-toolkit/function/noop';
import { Alert } from 'react-native';

import { requestConfirmation } from './requestConfirmation';

function openAlert({ isDestructive = true } = {}) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(noop);
  const answer = requestConfirmation({
    title: 'Delete this trip?',
    message: 'Its alarms are cancelled.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

describe('requestConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves the %s button to %p', async (label, expectedAnswer) => {
    const { answer, buttons } = openAlert();

    buttons.find(({ text }) => text === label).onPress();

    expect(await answer).toBe(expectedAnswer);
  });

  it('resolves to false when Android’s back button dismisses the alert', async () => {
    const { answer, options } = openAlert();

    options.onDismiss();

    expect(await answer).toBe(false);
  });

  it.each([
    [true, ['cancel', 'destructive']],
    [false, ['cancel', 'default']],
  ])('styles the buttons for isDestructive %p as %j', (isDestructive, expectedStyles) => {
    expect(openAlert({ isDestructive }).buttons.map(({ style }) => style)).toEqual(expectedStyles);
  });
});
