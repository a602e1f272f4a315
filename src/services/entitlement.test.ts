import { createTestApp } from '@/__tests__/support/testApp';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { acquirePro, getCurrentPlan, loadEntitlement } from './entitlement';
import { getRemainingQuota } from './planLimits';
import { startApp } from './startApp';

async function restartWithFailedRead(app) {
  useEntitlementStore.setState({ entitlement: null });
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.secureStorage, 'getItem').mockRejectedValueOnce(new Error('device is locked'));
  await startApp(app);
}

it.each(['free', 'pro'])('still has plan %s after a failed read', async (plan) => {
  const app = await createTestApp({ plan });
  await restartWithFailedRead(app);

  await loadEntitlement(app);

  expect(getCurrentPlan(app.clock)).toBe(plan);
});

it('applies no Free limit while the storage cannot be read', async () => {
  const app = await createTestApp({ plan: 'pro' });

  await restartWithFailedRead(app);

  expect(await app.runWrite(getRemainingQuota, 'pets')).toBe(Infinity);
});

it('keeps a purchase across a restart with the store unreachable', async () => {
  const app = await createTestApp({ plan: 'free' });
  await acquirePro(app, 'buy');
  app.device.setState({ billing: 'error' });
  useEntitlementStore.setState({ entitlement: null });

  await startApp(app);

  expect(getCurrentPlan(app.clock)).toBe('pro');
});

it.each([
  ['free', 'trial'],
  ['pro', 'pro'],
])('turns a stored plan %s into %s when the database is new', async (plan, expectedPlan) => {
  const app = await createTestApp({ scenario: 'first-launch', plan });

  expect(getCurrentPlan(app.clock)).toBe(expectedPlan);
});
