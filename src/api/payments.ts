import { isAxiosError, type AxiosInstance } from 'axios';
import * as z from 'zod';
import type { components } from './schema';

type Schemas = components['schemas'];
export type Payment = Schemas['Payment'];

export const failureReasonSchema = z.enum([
  'low_balance',
  'no_account',
  'declined',
  'expired',
  'timeout',
  'reversed',
  'amount_mismatch',
  'unavailable',
]);

// Each response is parsed, so that a captive portal's page rejects like a lost connection.
const priceSchema = z.object({
  amount: z.number(),
  currency: z.literal('PKR'),
  easypaisaAvailable: z.boolean(),
});
const paymentResultSchema = z.object({
  status: z.enum(['pending', 'paid', 'failed']),
  reason: failureReasonSchema.optional(),
});
const paymentSchema = paymentResultSchema.extend({ ref: z.string() });

/** Returns undefined if `error` is not an error response of the server. */
export function getErrorCode(error: unknown): Schemas['ErrorCode'] | undefined {
  return isAxiosError<Schemas['ApiError'] | undefined>(error) ? error.response?.data?.code : undefined;
}

function convertNotFoundToNull(error: unknown): null {
  if (getErrorCode(error) === 'not_found') return null;
  throw error;
}

export async function fetchPrice(apiClient: AxiosInstance): Promise<Schemas['Price']> {
  const response = await apiClient.get('/pay/price');
  return priceSchema.parse(response.data);
}

/** Starts a charge, unless the server already has a payment for `idempotencyKey`. */
export async function createPayment(
  apiClient: AxiosInstance,
  idempotencyKey: string,
  request: Schemas['PaymentRequest'],
): Promise<Payment> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const response = await apiClient.post('/pay/easypaisa', request, { headers });
  return paymentSchema.parse(response.data);
}

export function findPaymentByKey(apiClient: AxiosInstance, idempotencyKey: string): Promise<Payment | null> {
  return apiClient
    .get('/pay/easypaisa', { headers: { 'Idempotency-Key': idempotencyKey } })
    .then((response) => paymentSchema.parse(response.data), convertNotFoundToNull);
}

export function findPaymentByRef(apiClient: AxiosInstance, ref: string): Promise<Payment | null> {
  return apiClient
    .get(`/pay/easypaisa/${ref}`)
    .then((response) => ({ ...paymentResultSchema.parse(response.data), ref }), convertNotFoundToNull);
}
