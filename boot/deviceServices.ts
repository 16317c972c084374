import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';
import clearFileCopies from '../clients/files/deviceCache';
import deviceClock from '../clients/clock/deviceClock';
import readDeviceLocale from '../clients/locale/deviceLocale';
import devicePrinter from '../clients/printer/devicePrinter';
import deviceReminders from '../clients/reminders/deviceReminders';
import { onForeground, onReconnect } from '../clients/signals/deviceSignals';
import deviceFiles from '../clients/files/deviceFiles';
import createLocalBilling from '../clients/billing/localBilling';
import loadCatalogue from '../locales/loadCatalogue';
import deviceKeyValue from '../storage/deviceKeyValue';
import deviceVault from '../storage/deviceVault';
import { withPlainFailures } from '../storage/keyValue';
import { writeDeviceName } from '../core/models/deviceName';
import type { Services } from '../store/services';

const inBrowser = Platform.OS === 'web';

const deviceServices: Services = {
  clock: deviceClock,
  fetch: (url, init) => fetch(url, init),
  keyValue: withPlainFailures(deviceKeyValue),
  vault: deviceVault,
  // The stores' billing is not connected, so the only purchase is the server's test purchase.
  billing: createLocalBilling(deviceClock),
  files: deviceFiles,
  clearFileCopies,
  printer: devicePrinter,
  reminders: deviceReminders,
  onForeground,
  onReconnect,
  newId: randomUUID,
  readLocale: readDeviceLocale,
  loadCatalogue,
  defaultServer: inBrowser
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  readDeviceName: () =>
    writeDeviceName(
      inBrowser
        ? { kind: 'browser', system: Device.osName }
        : { kind: 'phone', model: Device.modelName },
    ),
  appVersion: Constants.expoConfig?.version ?? 'unknown',
};

export default deviceServices;
