import type { Scanner } from '../../../app/src/ports/scanner';

export const scanner: Scanner = {};
