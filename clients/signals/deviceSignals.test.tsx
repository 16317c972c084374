// NetInfo's own JavaScript runs here, over the events that its iOS module sends.
import { AppState, DeviceEventEmitter } from 'react-native';
import { settle } from '../../tests/support/localDevice';
import { onForeground, onReconnect } from './deviceSignals';

jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    configure: () => undefined,
    addListener: () => undefined,
    removeListeners: () => undefined,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  }),
);

function changeNetwork(...types) {
  types.forEach(type =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected: type !== 'none',
    }),
  );
}

test('only a return from offline is a reconnection, and no third party is asked', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const listener = jest.fn();
  const stop = onReconnect(listener);
  await settle();
  changeNetwork('cellular', 'none');
  expect(listener).not.toHaveBeenCalled();
  changeNetwork('wifi', 'cellular');
  stop();
  changeNetwork('none', 'wifi');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(fetch).not.toHaveBeenCalled();
});

test('only becoming active is a foreground', () => {
  const listener = jest.fn();
  onForeground(listener);
  const [, change] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => change(state));
  expect(listener).toHaveBeenCalledTimes(1);
});
