import {DAY_MS} from '@ridgepace/shared';

const PRODUCTS = [
  {id: 'supporter.yearly', title: 'Yearly', priceText: '€29.99', period: 'year'},
  {id: 'supporter.monthly', title: 'Monthly', priceText: '€3.99', period: 'month'},
];
const PERIOD_DAYS = {month: 30, year: 365};
const STATE_KEY = 'billing';

export const BILLING_OUTCOMES = ['success', 'cancel', 'failure'];

/** The Billing interface over fixed products. `setOutcome` takes one of BILLING_OUTCOMES. */
export function createFakeBilling({clock, deviceState}) {
  const getState = () =>
    deviceState.get(STATE_KEY) ?? {outcome: 'success', storePurchases: [], entitlements: []};
  const updateState = changes => void deviceState.set(STATE_KEY, {...getState(), ...changes});

  function requireStore() {
    if (getState().outcome === 'failure') throw new Error('Simulated store failure.');
  }

  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      requireStore();
      const product = PRODUCTS.find(({id}) => id === productId);
      if (!product) throw new Error(`Unknown product id "${productId}".`);
      if (getState().outcome === 'cancel') return {status: 'cancelled'};
      const expiresAtMs = clock.getNowMs() + PERIOD_DAYS[product.period] * DAY_MS;
      const entitlements = [{productId, expiresAt: new Date(expiresAtMs).toISOString()}];
      updateState({storePurchases: entitlements, entitlements});
      return {status: 'purchased'};
    },
    async restore() {
      requireStore();
      updateState({entitlements: getState().storePurchases});
    },
    entitlements: async () =>
      getState().entitlements.filter(({expiresAt}) => Date.parse(expiresAt) > clock.getNowMs()),

    getOutcome: () => getState().outcome,
    setOutcome: outcome => updateState({outcome}),
    /** As after a reinstall: the store knows the purchase, but the phone does not until `restore`. */
    clearEntitlements: () => updateState({entitlements: []}),
  };
}
