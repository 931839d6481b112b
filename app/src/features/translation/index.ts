export { translationFeature } from './feature';
export { TranslateButton } from './TranslateButton';
