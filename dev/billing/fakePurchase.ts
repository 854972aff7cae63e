export const FAKE_PRODUCT_ID = 'silkfold.premium';

/** The fake Billing issues, and the fake PurchaseVerifier accepts, this prefix followed by a UUID. */
export const FAKE_PURCHASE_REF_PREFIX = 'dev-purchase-';
