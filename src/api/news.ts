import type { AxiosInstance } from 'axios';
import * as z from 'zod';
import type { components, paths } from './schema';

export type NewsCategory = paths['/news']['get']['parameters']['query']['category'];
type Headline = components['schemas']['NewsItem'];

const headlinesSchema: z.ZodType<Headline[]> = z.array(
  z.object({
    title: z.string().min(1),
    link: z.string().regex(/^https?:\/\//i),
    source: z.string(),
    publishedAt: z.iso.datetime({ offset: true }),
  }),
);

/** Rejects if the response is malformed, as a captive portal's page is. */
export async function fetchHeadlines(apiClient: AxiosInstance, category: NewsCategory): Promise<Headline[]> {
  const response = await apiClient.get('/news', { params: { category } });
  return headlinesSchema.parse(response.data);
}
