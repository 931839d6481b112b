import type { Locale } from '@expat/contract/core/fields';
import { type Cuisine, cuisineLabels } from '@expat/contract/labels/cuisines';

// These English labels are nouns. The others are adjectives, such as "Sichuan".
const nounCuisines = new Set<Cuisine>([
  'hotpot',
  'dumplings',
  'dim_sum',
  'noodles',
  'barbecue',
  'seafood',
  'burgers',
  'pizza',
  'brunch',
  'coffee',
  'tea',
  'dessert',
]);

/** A cuisine as the object of "You both like …": "Sichuan food", but "dumplings". */
export function formatTaste(cuisine: Cuisine, locale: Locale): string {
  const label = cuisineLabels[cuisine][locale];
  if (locale === 'zh') return label;
  if (cuisine === 'vegetarian') return 'vegetarian food';
  return nounCuisines.has(cuisine) ? label.toLowerCase() : `${label} food`;
}
