import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PreviewFrame } from '@/components/shell/PreviewFrame';
import { StartUp } from '@/components/shell/StartUp';
import { ToastHost } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useSettings } from '@/hooks/useSettings';

export { StartFailure as ErrorBoundary } from '@/components/shell/StartFailure';

void SplashScreen.preventAutoHideAsync();

function Routes() {
  const { palette, scheme } = useAppearance();
  const { isOnboarded } = useSettings().settings;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}

export default function RootLayout() {
  return (
    <PreviewFrame>
      <GestureHandlerRootView style={styles.fill}>
        <StartUp>
          <Routes />
        </StartUp>
      </GestureHandlerRootView>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
