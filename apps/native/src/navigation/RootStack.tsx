import { colors } from '@jabstep/design-tokens';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { LoadingPlayerScreen } from '../features/account/LoadingPlayerScreen';
import { SuspendedScreen } from '../features/account/SuspendedScreen';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { CreatePlayerScreen } from '../features/player/CreatePlayerScreen';
import { LegalScreen } from '../features/settings/LegalScreen';
import type { RouteParams } from '../lib/routes';
import { MenuHost } from '../ui/MenuHost';
import { ToastHost } from '../ui/ToastHost';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RouteParams>();
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.action },
};

const STAGE_SCREENS = {
  SignIn: SignInScreen,
  LoadingPlayer: LoadingPlayerScreen,
  CreatePlayer: CreatePlayerScreen,
  Suspended: SuspendedScreen,
  Tabs,
};
export type Stage = keyof typeof STAGE_SCREENS;

export function RootStack({ stage }: { stage: Stage }) {
  return (
    <NavigationContainer
      key={stage}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={stage} component={STAGE_SCREENS[stage]} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        {stage === 'SignIn' ? (
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        ) : (
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        )}
      </Stack.Navigator>
      <MenuHost />
      <ToastHost />
    </NavigationContainer>
  );
}
