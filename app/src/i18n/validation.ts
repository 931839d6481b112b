import { useCallback } from 'react';
import type { z } from 'zod';
import { defineStrings } from './strings';

const useStrings = defineStrings('validation', {
  required: { en: 'This is required.', zh: '此项必填。' },
  malformed: { en: 'This doesn’t look right.', zh: '格式不正确。' },
  tooShort: { en: 'Write at least {{limit}} characters.', zh: '请至少写 {{limit}} 个字。' },
  tooLong: { en: 'Keep it to {{limit}} characters.', zh: '不能超过 {{limit}} 个字。' },
  tooFew: { en: 'Choose at least {{limit}}.', zh: '请至少选择 {{limit}} 项。' },
  tooMany: { en: 'Choose at most {{limit}}.', zh: '最多选择 {{limit}} 项。' },
  tooLow: { en: 'Enter {{limit}} or more.', zh: '不能小于 {{limit}}。' },
  tooHigh: { en: 'Enter {{limit}} or less.', zh: '不能大于 {{limit}}。' },
});

const boundKeys = {
  string: { too_small: 'tooShort', too_big: 'tooLong' },
  array: { too_small: 'tooFew', too_big: 'tooMany' },
  number: { too_small: 'tooLow', too_big: 'tooHigh' },
} as const;

/** Words the faults that the contract's schemas find, so that a form states no rule of its own. */
export function useIssueText(): (issue: z.core.$ZodRawIssue) => string {
  const t = useStrings();
  return useCallback(
    (issue) => {
      if (issue.code === 'too_small' || issue.code === 'too_big') {
        const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
        const origin = issue.origin === 'string' || issue.origin === 'array' ? issue.origin : 'number';
        const key = boundKeys[origin as keyof typeof boundKeys][issue.code];
        return key === 'tooShort' && limit === 1 ? t('required') : t(key, { limit });
      }
      return t(
        issue.input === undefined || issue.input === null || issue.input === '' ? 'required' : 'malformed',
      );
    },
    [t],
  );
}
