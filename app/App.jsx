import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queries';
import ConfirmHost from './src/components/common/ConfirmHost';
import Directed from './src/components/common/Directed';
import ToastHost from './src/components/common/ToastHost';
import './src/features';
import { TextProvider } from './src/hooks/useText';
import Root from './src/navigation/Root';
import CrashScreen from './src/screens/auth/CrashScreen';
import { reportCrash } from './src/services/crashReports';

const App = () => (
  <SafeAreaProvider>
    <QueryClientProvider client={queryClient}>
      <TextProvider>
        <Directed>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
            <Root />
          </ErrorBoundary>
          <ConfirmHost />
          <ToastHost />
        </Directed>
      </TextProvider>
    </QueryClientProvider>
  </SafeAreaProvider>
);

export default App;
