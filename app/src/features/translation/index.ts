export { translationFeature } from './feature';
export { isForeignText } from './language-detection';
export { TranslateButton } from './TranslateButton';
