import { AxiosError } from 'axios';

function createErrorResponse(code) {
  return new AxiosError(code, undefined, undefined, undefined, { data: { code } });
}

/** Simulates the server's payment endpoints as an axios adapter. Each entry of `payments` is a charge. */
export class FakePaymentServer {
  payments = [];
  requests = [];
  price = { amount: 300, currency: 'PKR', easypaisaAvailable: true };
  isOnline = true;
  /** `request` or `response`: the message of a POST that the network loses. */
  lostPostMessage = null;
  /** The error code with which a new payment is refused. */
  refusalCode = null;

  handleRequest = async (request) => {
    this.requests.push(request);
    const lostMessage = request.method === 'post' ? this.lostPostMessage : null;
    if (!this.isOnline || lostMessage === 'request') throw new AxiosError('Network Error');
    const data = this.routeRequest(request);
    if (lostMessage === 'response') throw new AxiosError('Network Error');
    if (!data) throw createErrorResponse('not_found');
    return { data: { ...data } };
  };

  addPayment(fields) {
    const payment = { ref: `ABCDEFGHJKMNPQRSTV0${this.payments.length + 1}`, status: 'pending', ...fields };
    this.payments.push(payment);
    return payment;
  }

  setLatestOutcome(status, reason) {
    Object.assign(this.payments.at(-1), { status, reason });
  }

  routeRequest({ method, url, headers, data }) {
    if (url === '/health') return { status: 'ok' };
    if (url === '/pay/price') return this.price;
    if (url !== '/pay/easypaisa') return this.payments.find(({ ref }) => url === `/pay/easypaisa/${ref}`);

    const key = headers['Idempotency-Key'];
    const payment = this.payments.find((candidate) => candidate.key === key);
    return method === 'post' && !payment ? this.createPayment({ key, ...JSON.parse(data) }) : payment;
  }

  createPayment(fields) {
    if (this.refusalCode) throw createErrorResponse(this.refusalCode);
    if (fields.amount !== this.price.amount) throw createErrorResponse('price_mismatch');
    return this.addPayment(fields);
  }
}
