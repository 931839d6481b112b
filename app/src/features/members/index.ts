export { membersFeature } from './feature';
export { MeButton } from './MeButton';
