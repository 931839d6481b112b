export { CodeField } from './CodeField';
export { accountsFeature } from './feature';
export { LanguageSwitch } from './LanguageSwitch';
export { useSignOut } from './use-sign-out';
export { WelcomeScreen } from './WelcomeScreen';
