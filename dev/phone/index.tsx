import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { systemClock } from '../../src/device/clock';
import { nativeDevice } from '../../src/device/native';
import { serverUrl } from '../../src/device/native/serverUrl';
import { linkTo } from '../../src/services/serverLink';
import DevApp from './DevApp';
import { devBilling } from './devBilling';

const server = linkTo(serverUrl);
const device = { ...nativeDevice(serverUrl), billing: devBilling(server) };

AppRegistry.registerComponent(name, () => () => (
  <DevApp device={device} server={server} clock={systemClock} />
));
