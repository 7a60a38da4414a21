import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RootStack } from "@/components/navigation/root-stack";
import { SessionProvider } from "@/components/session/session-provider";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

export default function RootLayout() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <SessionProvider>
          <StatusBar style="light" />
          <RootStack />
        </SessionProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
