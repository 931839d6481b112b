export type { AppFeature } from './feature';
export { screen, type ScreenProps, useNavigation } from './routes';
