import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MINUTE } from '../../contract/time';
import Gradient from '../components/Gradient';
import { useLocalQuery } from '../hooks/queries/useApiQuery';
import { AccountContext, useAccount, useUser } from '../hooks/useAccount';
import { useForeground } from '../hooks/useForeground';
import { usePhone } from '../hooks/usePhone';
import CodeScreen from '../screens/auth/CodeScreen';
import LockScreen from '../screens/auth/LockScreen';
import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import LegalScreen from '../screens/me/LegalScreen';
import { mainScreens } from './mainScreens';
import Navigator from './Navigator';
import { openingState } from './reopening';

const RELOCK_AFTER = 5 * MINUTE;

function Main(): ReactNode {
  const account = useAccount();
  const opening = useLocalQuery(['opening'], () => openingState(account));
  return opening.isPending ? (
    <Gradient name="wash" />
  ) : (
    <Navigator screens={mainScreens} initialState={opening.data} />
  );
}

function SignedIn(): ReactNode {
  const { pin } = useAccount();
  const { role } = useUser();
  const locked = useStore(pin.state, () => pin.isClosed());
  if (locked) return <Navigator key="lock" screens={{ Lock: LockScreen }} />;
  if (!role) return <Navigator key="setup" screens={{ ProfileSetup: ProfileSetupScreen }} />;
  return <Main />;
}

export default function Root(): ReactNode {
  const phone = usePhone();
  const { active } = useStore(phone.roster);
  useForeground(awayMs => {
    // Removing a sheet from under an open picker would leave it stuck on iOS.
    if (awayMs > RELOCK_AFTER) void phone.pickerTurn(async () => active?.pin.close());
    phone.wake();
  });

  if (!active)
    return <Navigator screens={{ Welcome: WelcomeScreen, Code: CodeScreen, Legal: LegalScreen }} />;
  return (
    <AccountContext key={active.id} value={active}>
      <QueryClientProvider client={active.queries}>
        <SignedIn />
      </QueryClientProvider>
    </AccountContext>
  );
}
