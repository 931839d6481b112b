export { profilesFeature } from './feature';
export { MemberRow } from './MemberRow';
export { ProfileSetupScreen } from './ProfileSetupScreen';
