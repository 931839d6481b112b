import type { Maps } from '../src/ports/maps';

export const maps: Maps = {};
