interface BodyBlock {
  isHeading: boolean;
  text: string;
}

// "#1" and "#2" are numbers in a sentence, not heading markers.
const headingMarker = /^[#＃]+(?![\d#＃])\s*/;

/** Splits a guide's text into one block per non-empty line. */
export function parseGuideBody(body: string): BodyBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .map((line) => ({ isHeading: headingMarker.test(line), text: line.replace(headingMarker, '') }))
    .filter(({ text }) => text !== '');
}
