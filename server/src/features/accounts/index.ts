export { makeEditor } from './account.ts';
export { type Address, parseAddress } from './address.ts';
export { confirmWithCode } from './confirmation.ts';
export { accountsFeature } from './routes.ts';
export { endAllSessions, startSession } from './sessions.ts';
