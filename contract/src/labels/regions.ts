import { idsOf } from '../core/fields.ts';
import { regionNames } from './region-names.ts';

export { regionNames };

/** An ISO 3166-1 alpha-2 code. */
export const regionCode = idsOf(regionNames);
export type RegionCode = keyof typeof regionNames;

/** Whether the name is shown with the "Region / 地区" label. */
export function hasRegionLabel(code: string): boolean {
  return code === 'HK' || code === 'MO' || code === 'TW';
}
