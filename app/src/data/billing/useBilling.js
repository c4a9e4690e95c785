import {runWithErrorCode} from '@ridgepace/shared';
import {useCallback} from 'react';
import {useServices} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';

/**
 * The optional `billing` service. Each method rejects when the store fails.
 * @typedef {object} Billing
 * @property {() => Promise<{id: string, title: string, priceText: string, period: 'month' | 'year'}[]>} getProducts
 * @property {(id: string) => Promise<{status: 'purchased' | 'cancelled'}>} purchase
 * @property {() => Promise<void>} restore
 * @property {() => Promise<{productId: string, expiresAt: string}[]>} entitlements Active ones only.
 */

export const useIsBillingAvailable = () => Boolean(useServices().billing);

const callStore = operation => runWithErrorCode('billingFailed', operation);

/** `value` is `{products, entitlements}`. */
export function useBilling() {
  const {billing} = useServices();
  const loadOffer = useCallback(
    () =>
      callStore(async () => ({
        products: await billing.getProducts(),
        entitlements: await billing.entitlements(),
      })),
    [billing],
  );
  const offer = useAsyncValue(loadOffer);

  return {
    ...offer,
    async purchaseProduct(productId) {
      const {status} = await callStore(() => billing.purchase(productId));
      if (status === 'purchased') offer.reloadValue();
    },
    /** Resolves to whether an active purchase was found. */
    async restorePurchases() {
      await callStore(() => billing.restore());
      const entitlements = await callStore(() => billing.entitlements());
      if (entitlements.length > 0) offer.reloadValue();
      return entitlements.length > 0;
    },
  };
}
