export { ComposerStatus } from './ComposerStatus';
export { draftsFeature } from './feature';
export { useComposer } from './use-composer';
export { WaitingNotice } from './WaitingNotice';
