import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { size } from '../components/kit';
import { DialogProvider } from '../context/DialogContext';
import { SessionProvider, useSession } from '../context/SessionContext';
import { ToastProvider } from '../context/ToastContext';
import { usePhoneLanguage } from '../hooks/usePhoneLanguage';
import { useSignOutRetries } from '../hooks/useSignOutRetries';

function Routes() {
  const session = useSession();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={Boolean(session?.country)}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!session}>
        <Stack.Screen name="auth/index" />
        <Stack.Screen name="auth/code" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(session && !session.country)}>
        <Stack.Screen name="auth/profile" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  usePhoneLanguage();
  useSignOutRetries();
  return (
    <GestureHandlerRootView style={styles.column}>
      <StatusBar style="dark" />
      <KeyboardProvider>
        <ToastProvider>
          <DialogProvider>
            <SessionProvider>
              <Routes />
            </SessionProvider>
          </DialogProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, marginHorizontal: 'auto' },
});
