import NetInfo from '@react-native-community/netinfo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { createNativeConnectivity } from '../../src/services/native/nativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

it.each([
  { type: 'wifi', isConnected: true, expectedIsOnline: true },
  { type: 'unknown', isConnected: false, expectedIsOnline: true },
  { type: 'none', isConnected: false, expectedIsOnline: false },
])('reports isOnline $expectedIsOnline for type $type', ({ expectedIsOnline, ...state }) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  const [[handleNetworkChange]] = NetInfo.addEventListener.mock.calls;

  handleNetworkChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('reads the network state again on foreground', () => {
  createNativeConnectivity();
  const [[, handleAppStateChange]] = AppState.addEventListener.mock.calls;

  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each([
  { os: 'android', version: 37, expectedPermissions: ['android.permission.ACCESS_LOCAL_NETWORK'] },
  { os: 'android', version: 36, expectedPermissions: [] },
  { os: 'ios', version: '27.0', expectedPermissions: [] },
])(
  'requests $expectedPermissions on $os $version',
  async ({ os, version, expectedPermissions }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const requestPermission = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('granted');

    await createNativeConnectivity().requestLocalNetworkAccess();

    expect(requestPermission.mock.calls.flat()).toEqual(expectedPermissions);
  },
);
