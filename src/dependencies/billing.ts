export interface Purchase {
  proPurchased: boolean;
  purchaseToken: string | null;
}

/** Every method rejects when the store is unreachable. */
export interface Billing {
  getProduct(): Promise<{ displayPrice: string }>;
  /** `proPurchased` is false when the user cancels. */
  buy(): Promise<Purchase>;
  /** `proPurchased` is false when the store account has no purchase. */
  restore(): Promise<Purchase>;
}
