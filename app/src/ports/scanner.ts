export type Scanner = object;
