import type { AxiosInstance } from 'axios';

/** Rejects if the server cannot be reached. */
export async function checkServerHealth(apiClient: AxiosInstance): Promise<void> {
  await apiClient.get('/health');
}
