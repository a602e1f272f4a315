import type { Connection } from '@/database/createDatabase';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { getDatePart, toLocalDateTime, type LocalDate, type LocalDateTime } from '@/domain/dates';
import type { Plan } from '@/domain/plans';
import { getCurrentPlan } from './entitlement';

export interface WriteContext {
  /** Inside an open transaction. */
  connection: Connection;
  now: LocalDateTime;
  today: LocalDate;
  plan: Plan;
  createId: () => string;
}

/** An operation joins another's transaction by being called with the same `context`. */
export type WriteOperation<Input, Result> = (
  context: WriteContext,
  input: Input,
) => Promise<Result>;

/** Runs `operation` in one transaction. */
export function runWrite<Input, Result>(
  { database, clock, createId }: ServiceDependencies,
  operation: WriteOperation<Input, Result>,
  input: Input,
): Promise<Result> {
  return database.runTransaction((connection) => {
    const now = toLocalDateTime(clock.getCurrentDate());
    return operation(
      { connection, now, today: getDatePart(now), plan: getCurrentPlan(clock), createId },
      input,
    );
  });
}
