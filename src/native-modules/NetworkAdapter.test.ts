import NetInfo from '@react-native-community/netinfo';
import { createNetworkAdapter } from '@/native-modules/NetworkAdapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected = %s gives isOnline = %s', (isConnected, expectedIsOnline) => {
  const network = createNetworkAdapter();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(network.isOnline()).toBe(expectedIsOnline);
});

test('reachability polling is disabled', () => {
  createNetworkAdapter();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
