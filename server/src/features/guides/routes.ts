import { guides } from '@expat/contract/guides';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { selectCityGuides, selectGuide, selectManagedGuides } from './queries.ts';
import { createGuide, deleteGuide, updateGuide } from './write-guide.ts';

export const guidesFeature: Feature = {
  routes: [
    action(guides.createGuide, createGuide),
    action(guides.updateGuide, updateGuide),
    action(guides.deleteGuide, deleteGuide),
    read(guides.getGuide, selectGuide),
    read(guides.listByCity, selectCityGuides),
    read(guides.listManaged, selectManagedGuides),
  ],
};
