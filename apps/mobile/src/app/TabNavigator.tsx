import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '../components';
import { useAlarmEvents } from '../features/alarms/useAlarmEvents';
import { BookingsScreen } from '../features/bookings/BookingsScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { LiveBoardScreen } from '../features/live/LiveBoardScreen';
import { PlanScreen } from '../features/plan/PlanScreen';
import { TripsScreen } from '../features/trips/TripsScreen';
import { useLocale } from '../i18n';
import type { TabParams } from '../navigation';
import { createStyles, MAX_BAR_FONT_SCALE, SPACING } from '../theme';
import { useDataSync } from './useDataSync';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Plan: Route,
  Trips: Briefcase,
  LiveBoard: TrainFront,
  Bookings: Ticket,
  History,
};

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useDataSync();
  useAlarmEvents();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        title: t(`tabs.${route.name}`),
        headerShown: false,
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[route.name]} size={24} color={focused ? 'primary' : 'textMuted'} />
        ),
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="tab"
            color={focused ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {children}
          </Text>
        ),
      })}
    >
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="LiveBoard" component={LiveBoardScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  tabBar: { backgroundColor: colors.surface },
  // Uses the item's padding, so that the longest label fits on a 320 pt screen.
  label: { marginHorizontal: -SPACING.sm },
}));
