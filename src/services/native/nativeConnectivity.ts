import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

export function createNativeConnectivity(): Connectivity {
  // The default reachability probe calls a Google host, and says nothing about a server on the local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
