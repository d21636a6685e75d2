import type { PurchaseProof } from '@daymark/core/accounts/subscription';
import type { ApiClient } from '@daymark/core/api/endpoints';

/** Whether any of the proofs makes the caller Premium. If none does, the first failure is thrown. */
export async function proveAny(api: ApiClient, proofs: PurchaseProof[]): Promise<boolean> {
  const failures: unknown[] = [];
  for (const { seller, proof } of proofs) {
    try {
      const { tier } = await api.provePurchase({ body: { seller, proof } });
      if (tier === 'premium') return true;
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
  return false;
}
