export { profilesFeature } from './feature';
export { ProfileSetupScreen } from './ProfileSetupScreen';
