import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FeedbackHost from './src/components/FeedbackHost/FeedbackHost';
import RenderErrorBoundary from './src/components/RenderErrorBoundary/RenderErrorBoundary';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { useStartup } from './src/hooks/useStartup';
import RootStack from './src/navigation/RootStack';
import FailureScreen from './src/screens/Failure/FailureScreen';

const App = ({ device }) => {
  const { isLoading, services, error, retryStartup } = useStartup(device);
  if (isLoading) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PreferencesProvider device={device} preferenceService={services?.preferences}>
            {services ? (
              <RenderErrorBoundary Fallback={FailureScreen}>
                <ServicesProvider device={device} services={services}>
                  <FeedbackHost>
                    <RootStack />
                  </FeedbackHost>
                </ServicesProvider>
              </RenderErrorBoundary>
            ) : (
              <FailureScreen error={error} onRetry={retryStartup} />
            )}
          </PreferencesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
