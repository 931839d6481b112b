import { accounts } from '@expat/contract/accounts';
import type { Feature } from '../../platform/feature.ts';
import { action, open, read } from '../../platform/http/route.ts';
import { selectAccount, setLocale } from './account.ts';
import { cleanUpJob } from './clean-up.ts';
import { requestConfirmationCode } from './confirmation.ts';
import { endAllSessions, endSession } from './sessions.ts';
import { requestSignInCode, signIn } from './sign-in.ts';

export const accountsFeature: Feature = {
  routes: [
    open(accounts.requestCode, (ctx, input, { request }) => requestSignInCode(ctx, input, request.ip)),
    open(accounts.signIn, (ctx, input, { request }) => signIn(ctx, input, request.ip)),
    action(accounts.signOut, (ctx, _input, viewer) => endSession(ctx, viewer.sessionId)),
    action(accounts.signOutEverywhere, (ctx, _input, viewer) => endAllSessions(ctx, ctx.sql, viewer.id)),
    action(accounts.requestConfirmationCode, (ctx, _input, viewer) =>
      requestConfirmationCode(ctx, viewer.id),
    ),
    read(accounts.current, ({ sql }, _input, viewer) => selectAccount(sql, viewer.id)),
    action(accounts.setLocale, setLocale),
  ],
  jobs: [cleanUpJob],
};
