import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StackParams } from './routes';

type OpenScreen = <Name extends keyof StackParams>(name: Name, params: StackParams[Name]) => void;

/** Returns a function that pushes a screen. The second tap of a double tap does nothing. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
