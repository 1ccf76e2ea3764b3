import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { systemClock } from '../../src/device/clock';
import { memoryDevice } from '../support/memoryDevice';
import { CODE, MemoryServer } from './memoryServer';

const metrics = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, right: 0, bottom: 0, left: 0 },
};

export const see = text => screen.findAllByText(text);

export async function tap(name, role = 'button') {
  await fireEventAsync.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function type(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function askForCode() {
  await type('Phone number', '+22671482093');
  await tap('Send me a code');
}

export async function signIn() {
  await askForCode();
  await type('Six-digit code', CODE);
}

/** The real app, freshly installed, on a device and a server in memory. */
export function openApp() {
  const [server, device] = [new MemoryServer(), memoryDevice()];
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App device={device} server={server.link} clock={systemClock} />
    </SafeAreaProvider>,
  );
  return { server, device };
}

export async function openHome() {
  const app = openApp();
  await signIn();
  await see('Open the catalogue');
  return app;
}
