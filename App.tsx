import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Appearance from './src/components/Appearance';
import ErrorBoundary from './src/components/ErrorBoundary';
import Toast from './src/components/Toast';
import { PhoneContext } from './src/hooks/usePhone';
import Root from './src/navigation/Root';
import { Phone, type PhoneParts } from './src/services/phone';

function Started(parts: PhoneParts): ReactNode {
  const [phone] = useState(() => new Phone(parts));
  const [outcome, setOutcome] = useState<'ready' | Error>();
  useEffect(() => {
    phone.start().then(() => setOutcome('ready'), setOutcome);
    return () => phone.stop();
  }, [phone]);

  if (!outcome) return null;
  if (outcome !== 'ready') throw outcome;
  return (
    <PhoneContext value={phone}>
      <Appearance>
        <Root />
        <Toast />
      </Appearance>
    </PhoneContext>
  );
}

export default function App(parts: PhoneParts): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary>
          <Started {...parts} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
