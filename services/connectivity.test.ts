import { addEventListener, configure } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the reachability request is turned off before any subscription', () => {
  createConnectivity();
  expect(jest.mocked(configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('only isConnected is read', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  jest.mocked(addEventListener).mock.calls[0][0]({ isConnected: true, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(true);
});
