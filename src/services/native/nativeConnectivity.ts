import NetInfo from '@react-native-community/netinfo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { Connectivity } from '../Connectivity';

const ANDROID_17_API_LEVEL = 37;

export function createNativeConnectivity(): Connectivity {
  // The default reachability probe calls a Google host, and says nothing about a server on the local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change that happens while the app is suspended.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // isConnected is also false for a transport that NetInfo has no name for, such as USB.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.type !== 'none')),

    async requestLocalNetworkAccess() {
      if (Platform.OS === 'android' && Platform.Version >= ANDROID_17_API_LEVEL) {
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK);
      }
    },
  };
}
