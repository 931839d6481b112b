import type { RichText } from '../../../app/src/ports/rich-text';

export const richText: RichText = {};
