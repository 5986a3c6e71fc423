import type { Observable } from '@/utils/observable';

export type OfferId = 'monthly' | 'yearly';

export interface Offer {
  id: OfferId;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

export interface Entitlement {
  isPremium: boolean;
}

/** A call rejects when the store is unreachable or refuses, and the tier then stays as it was. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  purchase: (offerId: OfferId) => Promise<void>;
  /** Resolves with what the store still owes the driver, which may be nothing. */
  restore: () => Promise<Entitlement>;
  /** Ends the subscription. Drives and settings are kept. */
  cancel: () => Promise<void>;
  entitlement: Observable<Entitlement>;
}

export class StoreUnreachableError extends Error {}
