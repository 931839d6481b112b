import type { FeatureContract } from '@expat/contract/core/endpoint';
import type { commonErrors } from '@expat/contract/core/errors';
import type { Bilingual, Locale } from '@expat/contract/core/fields';
import { useCallback } from 'react';
import { type Failure, toFailure } from '../data/api-error';
import { formatWait } from './numbers';
import { useLocale } from './locale';
import { addMessages, i18n } from './strings';

/** Words for each of a feature's error codes. They may use the refusal's details, and `{{wait}}` for a 429. */
export type ErrorWording<Contract extends Pick<FeatureContract, 'errors'>> = Record<
  keyof Contract['errors'],
  Bilingual
>;

export function addErrorWording(wording: Record<string, Bilingual>): void {
  addMessages('errors', wording);
}

addErrorWording({
  offline: { en: 'Can’t reach the server. Check your connection.', zh: '无法连接服务器，请检查网络。' },
  file_missing: {
    en: 'A photo or video is no longer on this phone. Remove it and try again.',
    zh: '有照片或视频已不在手机上，请移除后重试。',
  },
  invalid_input: {
    en: 'Something you entered isn’t valid. Check it and try again.',
    zh: '填写的内容有误，请检查后重试。',
  },
  signed_out: { en: 'You’ve been signed out. Sign in again.', zh: '登录已失效，请重新登录。' },
  profile_required: { en: 'Finish your profile first.', zh: '请先完善个人资料。' },
  forbidden: { en: 'You don’t have permission to do that.', zh: '你没有权限进行此操作。' },
  not_found: { en: 'This is no longer available.', zh: '内容不存在或已无法查看。' },
  id_taken: { en: 'That couldn’t be saved. Try creating it again.', zh: '保存失败，请重新创建。' },
  too_large: {
    en: 'That’s too large to send. Make it smaller and try again.',
    zh: '内容过大，请精简后再发送。',
  },
  rate_limited: { en: 'That’s a lot at once. Try again in {{wait}}.', zh: '操作太频繁，请 {{wait}}后再试。' },
  internal: { en: 'Something went wrong on our side. Try again.', zh: '出了点问题，请重试。' },
  not_configured: { en: 'This service isn’t available yet.', zh: '暂未开通此服务。' },
  unavailable: { en: 'The server is busy. Try again in a moment.', zh: '服务器繁忙，请稍后再试。' },
} satisfies Record<keyof typeof commonErrors | 'offline' | 'file_missing', Bilingual>);

export function formatError(lng: Locale, error: Error | Failure): string {
  const { code, details } = error instanceof Error ? toFailure(error) : error;
  const wait = formatWait(lng, Number(details?.retryAfterSeconds ?? 60));
  return i18n.t([code, 'internal'], { lng, ns: 'errors', replace: { ...details, wait } });
}

/** Words any failure in the member's language. */
export function useErrorText(): (error: Error | Failure) => string {
  const locale = useLocale();
  return useCallback((error) => formatError(locale, error), [locale]);
}
