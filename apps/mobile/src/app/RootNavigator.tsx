import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { BookingFormScreen } from '../features/bookings/BookingFormScreen';
import { BookingScreen } from '../features/bookings/BookingScreen';
import { ResultsScreen } from '../features/results/ResultsScreen';
import { RouteDetailScreen } from '../features/route/RouteDetailScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { LegStopsScreen } from '../features/stops/LegStopsScreen';
import { TrainStopsScreen } from '../features/stops/TrainStopsScreen';
import { TripDetailScreen } from '../features/trips/TripDetailScreen';
import { useLocale } from '../i18n';
import type { StackParams } from '../navigation';
import { COLORS, useTheme, type ColorScheme } from '../theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, text, border, danger } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, background, card: background, text, border, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const { t } = useLocale();
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          ...HEADER_OPTIONS,
          title: t('common.appName'),
          headerTintColor: colors.primary,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="LegStops" component={LegStopsScreen} />
        <Stack.Screen name="TrainStops" component={TrainStopsScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="BookingForm" component={BookingFormScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
