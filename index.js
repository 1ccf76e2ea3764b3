import { AppRegistry } from 'react-native';
// Comes before the app, whose modules need the random source that it installs.
import { nativeDevice } from './src/device/native';
import App from './App';
import { name } from './app.json';
import { systemClock } from './src/device/clock';
import { serverUrl } from './src/device/native/serverUrl';
import { linkTo } from './src/services/serverLink';

const device = nativeDevice(serverUrl);
const server = linkTo(serverUrl);

function Root() {
  return <App device={device} server={server} clock={systemClock} />;
}

AppRegistry.registerComponent(name, () => Root);
