import { countPlanUsage } from '@/database/planUsage';
import { FREE_LIMITS, PlanLimitError, type LimitedResource } from '@/domain/plans';
import type { WriteContext } from './runWrite';

type LimitContext = Pick<WriteContext, 'connection' | 'plan' | 'today'>;

/** How many more rows of `resource` the plan allows. For appointments, in the current month. */
export async function getRemainingQuota(
  { connection, plan, today }: LimitContext,
  resource: LimitedResource,
): Promise<number> {
  if (plan !== 'free') return Infinity;
  return Math.max(0, FREE_LIMITS[resource] - (await countPlanUsage(connection, resource, today)));
}

export async function assertQuotaAvailable(
  context: LimitContext,
  resource: LimitedResource,
  addedCount = 1,
): Promise<void> {
  if ((await getRemainingQuota(context, resource)) < addedCount) throw new PlanLimitError(resource);
}
