import { z } from 'zod/v3';
import { migrateDatabase } from '@/database/migrateDatabase';
import { settings } from '@/database/schema';
import type { LocalDateTime } from '@/domain/dates';
import type { FakeDependencies } from './fakes/createFakeDependencies';
import { DEVICE_SWITCHES, type DeviceSwitches } from './fakes/fakeDevice';
import { loadScenario, SCENARIOS, type Scenario } from './fixtures/scenarios';
import { storePlan } from './fixtures/storePlan';

/** Unlike a device switch, each of these changes the stored data once and restarts the app. */
export const RESTART_OPTIONS = { scenario: SCENARIOS, plan: ['trial', 'free', 'pro'] } as const;

export interface DevOptions extends Partial<DeviceSwitches> {
  scenario?: Scenario;
  plan?: (typeof RESTART_OPTIONS.plan)[number];
  now?: LocalDateTime;
  /** Selects the data of a generated scenario. */
  seed?: number;
}

const choiceSchemas = Object.entries({ ...RESTART_OPTIONS, ...DEVICE_SWITCHES }).map(
  ([name, values]) => [name, z.enum(values)],
);

export const devOptionsSchema: z.ZodType<DevOptions> = z
  .object({
    ...Object.fromEntries(choiceSchemas),
    now: z.string().datetime({ local: true }),
    seed: z.coerce.number(),
  })
  .partial();

export async function applyDevOptions(
  dependencies: FakeDependencies,
  { scenario, plan, now, seed, ...switches }: DevOptions,
): Promise<void> {
  const { database, clock, device } = dependencies;
  device.setState({ storage: 'available' });
  if (now) clock.setNow(now);

  await migrateDatabase(database);
  const isFirstVisit = (await database.runQuery((connection) => connection.$count(settings))) === 0;
  if (scenario ?? isFirstVisit) await loadScenario(dependencies, scenario ?? 'demo', seed);
  if (plan) await storePlan(dependencies, plan);
  device.setState(switches);
}
