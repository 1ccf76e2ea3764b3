import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';

export function radioConnectivity(serverUrl: string): Connectivity {
  // Left alone, NetInfo polls Google with the learner's prepaid data.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
