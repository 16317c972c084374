import type { Fetch } from '../clients/api/request';
import type { Billing } from '../clients/billing/billing';
import type { Clock } from '../clients/clock/clock';
import type { Files } from '../clients/files/files';
import type { Printer } from '../clients/printer/printer';
import type { Reminders } from '../clients/reminders/reminders';
import type { Signal } from '../clients/signals/signal';
import type { Language, Locale } from '../core/models/locale';
import type { Catalogue } from '../locales/language';
import type { KeyValue } from '../storage/keyValue';
import type { Vault } from '../storage/token';

/** All that the store uses of the outside world. `boot/` hands it the device's versions, and tests local ones. */
export type Services = {
  clock: Clock;
  fetch: Fetch;
  keyValue: KeyValue;
  vault: Vault;
  billing: Billing;
  files: Files;
  clearFileCopies: () => Promise<void>;
  printer: Printer;
  reminders: Reminders;
  onForeground: Signal;
  onReconnect: Signal;
  newId: () => string;
  readLocale: () => Locale;
  loadCatalogue: (language: Language) => Promise<Catalogue>;
  /** The server to use unless the person chooses another. Empty in a build that names none. */
  defaultServer: string;
  readDeviceName: () => string;
  appVersion: string;
};
