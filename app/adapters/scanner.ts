import type { Scanner } from '../src/ports/scanner';

export const scanner: Scanner = {};
