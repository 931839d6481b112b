import { codeRules } from '@expat/contract/accounts';
import type { Locale } from '@expat/contract/core/fields';
import type { Mail } from '../../ports/mail.ts';
import type { CodePurpose } from './codes.ts';

const minutes = codeRules.validMinutes;

export const codeMail: Record<CodePurpose, Record<Locale, (code: string) => Omit<Mail, 'to'>>> = {
  signIn: {
    en: (code) => ({
      subject: `${code} is your Expat Social code`,
      text: `Your sign-in code is ${code}. It can be used once and expires in ${minutes} minutes.\n\nIf you didn’t ask for it, you can ignore this message.`,
    }),
    zh: (code) => ({
      subject: `${code} 是你的 Expat Social 验证码`,
      text: `你的登录验证码是 ${code}，${minutes} 分钟内有效，仅可使用一次。\n\n如非本人操作，请忽略本邮件。`,
    }),
  },
  confirm: {
    en: (code) => ({
      subject: `${code} confirms your Expat Social request`,
      text: `Enter ${code} to confirm a withdrawal or the deletion of your account. It can be used once and expires in ${minutes} minutes.\n\nNever share this code. If you didn’t ask for it, open Settings and sign out everywhere.`,
    }),
    zh: (code) => ({
      subject: `${code} 是你的 Expat Social 操作验证码`,
      text: `你正在申请提现或注销账号，验证码是 ${code}，${minutes} 分钟内有效，仅可使用一次。\n\n请勿告诉他人。如非本人操作，请在“设置”中退出所有设备。`,
    }),
  },
};
