export type RichText = object;
