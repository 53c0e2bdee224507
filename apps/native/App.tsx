import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Montserrat_900Black_Italic } from '@expo-google-fonts/montserrat/900Black_Italic';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_700Bold } from '@expo-google-fonts/oxanium/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '@jabstep/design-tokens';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, type AppServices } from './src/lib/services';
import { SessionRouter } from './src/navigation/SessionRouter';
import { CrashFallback } from './src/ui/CrashFallback';

const FONTS = {
  ...MaterialCommunityIcons.font,
  BebasNeue_400Regular,
  Montserrat_900Black_Italic,
  Oxanium_500Medium,
  Oxanium_700Bold,
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  function handleRenderError(error: unknown) {
    SplashScreen.hide();
    void services.crashReporter.report(error);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
            <ServicesContext value={services}>
              <SessionRouter />
            </ServicesContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
