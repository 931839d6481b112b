export { memberSummaryJson } from './member-json.ts';
export { buildAge, buildProfileJson } from './profile-json.ts';
export { profilesFeature } from './routes.ts';
export { setProfileHidden } from './save-profile.ts';
