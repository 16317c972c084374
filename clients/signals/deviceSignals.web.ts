import type * as Phone from './deviceSignals';

// NetInfo listens only to navigator.connection where a browser has it, and misses `online`.
export const onReconnect: typeof Phone.onReconnect = listener => {
  const notify = (): void => listener();
  window.addEventListener('online', notify);
  return () => window.removeEventListener('online', notify);
};

export const onForeground: typeof Phone.onForeground = listener => {
  const notify = (): void => {
    if (document.visibilityState === 'visible') listener();
  };
  document.addEventListener('visibilitychange', notify);
  return () => document.removeEventListener('visibilitychange', notify);
};
