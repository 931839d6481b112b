import type { Maps } from '../../../app/src/ports/maps';

export const maps: Maps = {};
