import type { Category } from '@expat/contract/labels/categories';
import type { Cuisine } from '@expat/contract/labels/cuisines';
import venueData from './data/venues.json' with { type: 'json' };

export type DemoVenueKey = keyof typeof venueData;

type DemoVenue = Omit<(typeof venueData)[DemoVenueKey], 'category' | 'cuisines'> & {
  category: Category;
  cuisines: Cuisine[];
};

/** Invented businesses at plausible positions in Shanghai, Chengdu and Bangkok. */
export const demoVenues = venueData as Record<DemoVenueKey, DemoVenue>;
