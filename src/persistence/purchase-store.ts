import * as z from 'zod';
import { failureReasonSchema } from '@/api/payments';
import { createRecordCollection, type RecordCollection } from './record-collection';
import type { StoreDefinition } from './store-registry';

const purchaseSchema = z.object({
  /** Also the Idempotency-Key of an Easy Paisa payment. */
  id: z.string(),
  method: z.enum(['store', 'easypaisa']),
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  failureReason: failureReasonSchema.exclude(['reversed']).optional(),
  /** The server's ref or the store's transaction id. Null until it is received. */
  providerRef: z.string().nullable(),
  /** Absent, like `currency`, if the provider did not report it, as after a restore by receipt code. */
  amount: z.number().optional(),
  currency: z.string().optional(),
  /** The mobile account number. Stored only while the POST may need to be sent again. */
  account: z.string().optional(),
  createdAt: z.iso.datetime(),
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type PaymentMethod = Purchase['method'];
export type FailureReason = NonNullable<Purchase['failureReason']>;
export type PurchaseStore = RecordCollection<Purchase>;

export const PURCHASE_STORE: StoreDefinition<PurchaseStore> = {
  storageId: 'purchases',
  createStore: (storage) => createRecordCollection(storage, purchaseSchema),
};
