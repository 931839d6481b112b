import { type Block, bodyLimits, countUtf8Bytes, isMediaBlock } from './blocks.ts';
import { BodyTooComplexError, parseBody } from './parse.ts';
import { serialiseBody } from './serialise.ts';

interface SanitisedBody {
  blocks: Block[];
  errorCode?: 'story_too_long' | 'too_many_story_media';
}

/** Parses `html` and checks the result against `bodyLimits`, for the form and the server alike. */
export function sanitiseBody(html: string): SanitisedBody {
  try {
    const blocks = parseBody(html);
    if (blocks.filter(isMediaBlock).length > bodyLimits.mediaCount)
      return { blocks, errorCode: 'too_many_story_media' };
    if (countUtf8Bytes(serialiseBody(blocks)) > bodyLimits.htmlBytes)
      return { blocks, errorCode: 'story_too_long' };
    return { blocks };
  } catch (error) {
    if (error instanceof BodyTooComplexError) return { blocks: [], errorCode: 'story_too_long' };
    throw error;
  }
}
