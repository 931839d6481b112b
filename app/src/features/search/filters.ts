import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { search } from '@expat/contract/search';

export type SearchFilters = Pick<
  ParsedInputOf<typeof search.findVenues>,
  'categories' | 'priceLevels' | 'minRating' | 'tags'
>;

export const noFilters: SearchFilters = { categories: [], priceLevels: [], minRating: 0, tags: [] };

export function countFilters({ categories, priceLevels, minRating, tags }: SearchFilters): number {
  return categories.length + priceLevels.length + tags.length + (minRating > 0 ? 1 : 0);
}
