import type { ComponentType, ReactNode } from 'react';
import type { AppDependencies } from '@/dependencies/appDependencies';
import type { DevOptions } from './devOptions';
import type { FakeDependencies } from './fakes/createFakeDependencies';

export const DEV_DATABASE_NAME = 'trufa-dev.db';

export interface DevLayoutProps {
  panel: ReactNode;
  children: ReactNode;
}

/** What differs between running the dev entry point in a browser and on a phone. */
export interface DevHost {
  dependencies: AppDependencies & FakeDependencies;
  initialOptions: DevOptions;
  initialRoute?: string;
  /** The switches that have a fake behind them. Absent when all do. */
  switchNames?: string[];
  saveOptions?: (options: DevOptions) => void;
  Layout: ComponentType<DevLayoutProps>;
}
