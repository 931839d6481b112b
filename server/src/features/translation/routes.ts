import { translation } from '@expat/contract/translation';
import type { Feature } from '../../platform/feature.ts';
import { action } from '../../platform/http/route.ts';
import { translateContent } from './translate-content.ts';

export const translationFeature: Feature = {
  routes: [action(translation.translateContent, translateContent)],
};
