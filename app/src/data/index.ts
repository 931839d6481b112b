export { useAccount } from './account';
export { toFailure } from './api-error';
export { newId } from './ids';
export { useIsOnline, useIsSocketReady, useNow, useSocketEvent, useTopic } from './live';
export {
  type FormPhoto,
  formPhoto,
  type FormVideo,
  formVideo,
  isLocal,
  type LocalMedia,
  uploadAll,
} from './local-media';
export { type Draft, type DraftKind, isRefused } from './outbox/draft';
export { draftsAtom } from './outbox/draft-store';
export { sendProgressAtom } from './outbox/outbox';
export { preferenceAtom } from './preferences';
export type { Cache } from './queries/cache';
export { useAction } from './queries/use-action';
export {
  type Loadable,
  type LoadablePages,
  useApiQuery,
  usePagedQuery,
  useServiceConfig,
} from './queries/use-query';
export { useServices } from './services';
export { sessionAtom } from './session';
