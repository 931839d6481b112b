import type { accountsContract } from '@expat/contract/accounts';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('accounts', {
  tagline: { en: 'Good places, and people to share them with.', zh: '发现好去处，遇见同路人。' },
  signInWith: { en: 'Sign in with', zh: '登录方式' },
  email: { en: 'Email', zh: '邮箱' },
  phone: { en: 'Phone', zh: '手机号' },
  emailAddress: { en: 'Email address', zh: '邮箱地址' },
  phoneNumber: { en: 'Phone number', zh: '手机号' },
  phoneHint: { en: 'For numbers that start with {{codes}}.', zh: '支持以 {{codes}} 开头的号码。' },
  sendCode: { en: 'Send code', zh: '获取验证码' },
  newHere: {
    en: 'New here? Signing in creates your account. You must be 18 or older.',
    zh: '未注册将自动创建账号。仅限年满 18 周岁的用户使用。',
  },
  consent: { en: 'By continuing you accept:', zh: '继续即表示你已阅读并同意：' },
  terms: { en: 'Terms of use', zh: '《用户协议》' },
  privacy: { en: 'Privacy notice', zh: '《隐私政策》' },
  enterCode: { en: 'Enter your code', zh: '输入验证码' },
  code: { en: '6-digit code', zh: '6 位验证码' },
  incompleteCode: { en: 'Enter all {{digits}} digits.', zh: '请输入 {{digits}} 位数字验证码。' },
  codeSentTo: {
    en: 'Code sent to {{address}}. It expires in {{minutes}} minutes.',
    zh: '验证码已发送至 {{address}}，{{minutes}} 分钟内有效。',
  },
  resend: { en: 'Send a new code', zh: '重新获取验证码' },
  resendIn: { en: 'Send a new code in {{seconds}} s', zh: '{{seconds}} 秒后可重新获取' },
  signIn: { en: 'Sign in', zh: '登录' },
  signOut: { en: 'Sign out', zh: '退出登录' },
  signOutHere: { en: 'Sign out?', zh: '确定退出登录？' },
  signOutEverywhere: { en: 'Sign out on every device?', zh: '确定退出所有设备？' },
  unsentWarning: {
    en: {
      one: '1 draft on this phone hasn’t been sent. Signing out deletes it.',
      other: '{{count}} drafts on this phone haven’t been sent. Signing out deletes them.',
    },
    zh: '本机还有 {{count}} 条草稿未发送，退出后将被删除。',
  },
});

export const errors: ErrorWording<typeof accountsContract> = {
  invalid_address: {
    en: 'Enter a valid email address or mobile number.',
    zh: '请输入正确的邮箱地址或手机号。',
  },
  sms_unavailable: {
    en: 'We can’t text that number right now. Use email instead.',
    zh: '暂时无法向该号码发送短信，请改用邮箱。',
  },
  wrong_code: { en: 'Wrong code or password', zh: '验证码或密码错误' },
  suspended: {
    en: 'This account is suspended. Contact support if you think that’s a mistake.',
    zh: '该账号已被封禁，如有疑问请联系客服。',
  },
  too_many_codes: {
    en: 'You can ask for another code in {{wait}}.',
    zh: '获取验证码太频繁，请 {{wait}}后再试。',
  },
  too_many_tries: {
    en: 'Too many wrong codes. Try again in {{wait}}.',
    zh: '错误次数过多，请 {{wait}}后再试。',
  },
  code_not_sent: {
    en: 'The code couldn’t be sent. Check the address and try again.',
    zh: '验证码发送失败，请检查后重试。',
  },
};
