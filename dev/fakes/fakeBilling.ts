import type { Billing, Purchase } from '@/dependencies/billing';
import type { FakeDevice } from './fakeDevice';
import { waitForDelay } from './waitForDelay';

const STORE_DELAY_MS = 500;

export function createFakeBilling(device: FakeDevice): Billing {
  function assertStoreReachable(): void {
    if (device.getState().billing === 'error') throw new Error('billing switch is set to error');
  }

  async function completePurchase(): Promise<Purchase> {
    await waitForDelay(STORE_DELAY_MS);
    assertStoreReachable();
    const proPurchased = device.getState().billing === 'success';
    return { proPurchased, purchaseToken: proPurchased ? 'fake-purchase-token' : null };
  }

  return {
    async getProduct() {
      assertStoreReachable();
      return { displayPrice: '29,99 €' };
    },
    buy: completePurchase,
    restore: completePurchase,
  };
}
