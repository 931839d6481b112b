import type { RichText } from '../src/ports/rich-text';

export const richText: RichText = {};
