import { DeviceEventEmitter } from 'react-native';
import { network } from '../../src/native/network';

// NetInfo's JavaScript makes the reachability request, so only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

it('makes no reachability request while connected', async () => {
  network.addConnectionListener(jest.fn());

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  { type: 'cellular', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: null, expected: true },
])('reports $expected when isConnected is $isConnected', async ({ expected, ...state }) => {
  const listener = jest.fn();
  network.addConnectionListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  listener.mockClear();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  expect(listener.mock.calls).toEqual([[expected]]);
});
