import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Signal } from './signal';

// NetInfo would probe a third party's address. Our own requests show whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onReconnect: Signal = listener => {
  let connected: boolean | null = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) listener();
    connected = isConnected;
  });
};

export const onForeground: Signal = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
