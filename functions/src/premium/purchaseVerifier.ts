interface VerifiedPurchase {
  /** The store's id for the purchase. It must be the same for every receipt and renewal of it. */
  purchaseId: string;
  productId: string;
  /** Milliseconds since the Unix epoch; in the past after a refund; null when it does not expire. */
  validUntil: number | null;
}

/** The server's half of a store integration. */
export interface PurchaseVerifier {
  /**
   * Returns null when the store does not confirm `purchaseRef` as a purchase of Premium.
   * Rejects when the store cannot be reached, so that the client retries.
   */
  verifyPurchase(purchaseRef: string): Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment that has no store integration. */
export function createRefusingPurchaseVerifier(): PurchaseVerifier {
  return { verifyPurchase: () => Promise.resolve(null) };
}
