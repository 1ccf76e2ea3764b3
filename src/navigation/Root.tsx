import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import Gradient from '../components/Gradient';
import { useLocalQuery } from '../hooks/queries/useApiQuery';
import { AccountContext, useAccount, useUser } from '../hooks/useAccount';
import { useForeground } from '../hooks/useForeground';
import { usePhone } from '../hooks/usePhone';
import CodeScreen from '../screens/auth/CodeScreen';
import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import { mainScreens } from './mainScreens';
import Navigator from './Navigator';
import { openingState } from './reopening';

function SignedIn(): ReactNode {
  const account = useAccount();
  const opening = useLocalQuery(['opening'], () => openingState(account));
  if (!useUser().role)
    return <Navigator key="setup" screens={{ ProfileSetup: ProfileSetupScreen }} />;
  return opening.isPending ? (
    <Gradient name="wash" />
  ) : (
    <Navigator screens={mainScreens} initialState={opening.data} />
  );
}

export default function Root(): ReactNode {
  const phone = usePhone();
  const { active } = useStore(phone.roster);
  useForeground(() => phone.wake());

  if (!active) return <Navigator screens={{ Welcome: WelcomeScreen, Code: CodeScreen }} />;
  return (
    <AccountContext key={active.id} value={active}>
      <QueryClientProvider client={active.queries}>
        <SignedIn />
      </QueryClientProvider>
    </AccountContext>
  );
}
