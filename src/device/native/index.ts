import { useWindowDimensions } from 'react-native';
import 'react-native-get-random-values';
import type { Device } from '..';
import { radioConnectivity } from './connectivity';
import { files } from './files';
import { keychain } from './keychain';
import { locale } from './locale';
import { Pdf } from './Pdf';
import { phoneName } from './phoneName';
import { pickers } from './pickers';
import { removeSharedCopy, share } from './share';
import { speech } from './speech';
import { storage } from './storage';
import { WebPage } from './WebPage';

export function nativeDevice(serverUrl: string): Device {
  void removeSharedCopy();
  return {
    name: phoneName(),
    keychain,
    storage,
    files,
    connectivity: radioConnectivity(serverUrl),
    locale,
    useFontScale: () => useWindowDimensions().fontScale,
    pickers,
    share,
    viewers: { WebPage, Pdf },
    speech,
  };
}
