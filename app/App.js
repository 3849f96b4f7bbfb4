import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppColumn from './src/components/shell/AppColumn';
import CrashBoundary from './src/components/shell/CrashBoundary';
import SessionGate from './src/navigation/SessionGate';
import { ThemeProvider } from './src/theme';

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <ThemeProvider>
        <AppColumn>
          <CrashBoundary>
            <SessionGate />
          </CrashBoundary>
        </AppColumn>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
