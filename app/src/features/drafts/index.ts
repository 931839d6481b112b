export { ComposerStatus } from './ComposerStatus';
export { announceDeferredSends } from './deferred-sends';
export { draftsFeature } from './feature';
export { useComposer } from './use-composer';
export { WaitingNotice } from './WaitingNotice';
