import { expect, test } from 'vitest';
import { isForeignText } from '../../app/src/features/translation/language-detection.ts';

test.each([
  { text: 'Try the 小笼包 here, they are great', expectedLocales: ['zh'] },
  { text: '我在 Starbucks 门口等你', expectedLocales: ['en'] },
  { text: 'อร่อยมาก', expectedLocales: ['en', 'zh'] },
  { text: '👍 19:30!', expectedLocales: [] },
])('"$text" is foreign to readers of $expectedLocales', ({ text, expectedLocales }) => {
  expect(['en', 'zh'].filter((locale) => isForeignText(text, locale))).toEqual(expectedLocales);
});
