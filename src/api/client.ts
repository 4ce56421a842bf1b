import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createApiClient(baseUrl: string | undefined): AxiosInstance {
  return create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
