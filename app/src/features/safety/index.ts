export { safetyFeature } from './feature';
export { useBlockMember } from './use-block-member';
