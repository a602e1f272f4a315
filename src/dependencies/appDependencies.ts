import type { ComponentType } from 'react';
import type { Database } from '@/database/createDatabase';
import type { Billing } from './billing';
import type { ContactReader } from './contactReader';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileGateway } from './fileGateway';
import type { Messenger } from './messenger';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PdfRenderer } from './pdfRenderer';
import type { PhotoSource } from './photoSource';
import type { SecureStorage } from './secureStorage';
import type { SuggestionClient } from './suggestionClient';
import type { SystemSettings } from './systemSettings';

export interface Clock {
  getCurrentDate(): Date;
}

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
  database: Database;
  clock: Clock;
  createId: () => string;
  notifier: Notifier;
  billing: Billing;
  suggestionClient: SuggestionClient;
  networkMonitor: NetworkMonitor;
  contactReader: ContactReader;
  messenger: Messenger;
  secureStorage: SecureStorage;
  fileGateway: FileGateway;
  pdfRenderer: PdfRenderer;
  photoSource: PhotoSource;
  systemSettings: SystemSettings;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** What services use: the dependencies that need no React. */
export type ServiceDependencies = Omit<AppDependencies, 'DateTimePicker'>;
