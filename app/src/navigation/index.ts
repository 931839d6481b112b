export type { AppFeature } from './feature';
export { type Navigation, screen, type ScreenProps, useNavigation } from './routes';
