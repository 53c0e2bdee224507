import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useNotificationToasts } from '../features/inbox/useNotificationToasts';
import type { RouteName, RouteParams } from '../lib/routes';
import { TabBarClearanceContext } from '../ui/Screen';
import { useOpenPendingLink } from './deepLinks';
import { FloatingTabBar, TAB_BAR_HEIGHT } from './FloatingTabBar';
import { STACK_SCREENS } from './stackScreens';
import { TAB_DEFINITIONS, type TabName } from './tabDefinitions';
import { useRegisterNotifier } from '../features/inbox/useRegisterNotifier';

type TabParams = Record<TabName, undefined>;

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<RouteParams>();

/** The first screen of the selected tab opens links and notifications on its stack. */
function TabRoot({ tabName, isSelected }: { tabName: TabName; isSelected: boolean }) {
  const { RootScreen } = TAB_DEFINITIONS[tabName];
  useOpenPendingLink(isSelected);
  useNotificationToasts(isSelected);
  return <RootScreen />;
}

/** Every tab's stack can show every screen, so Back always retraces the user's own path. */
function TabStack({ route }: BottomTabScreenProps<TabParams>) {
  const isSelected = useIsFocused();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={TAB_DEFINITIONS[route.name].rootName}>
        {() => <TabRoot tabName={route.name} isSelected={isSelected} />}
      </Stack.Screen>
      {Object.entries(STACK_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function Tabs() {
  useRegisterNotifier();
  return (
    <TabBarClearanceContext value={TAB_BAR_HEIGHT}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {Object.keys(TAB_DEFINITIONS).map((name) => (
          <Tab.Screen key={name} name={name as TabName} component={TabStack} />
        ))}
      </Tab.Navigator>
    </TabBarClearanceContext>
  );
}
