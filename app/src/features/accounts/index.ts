export { CodeField } from './CodeField';
export { accountsFeature } from './feature';
export { HeaderLanguageSwitch, LanguageSwitch } from './LanguageSwitch';
export { useCodeInput } from './use-code-input';
export { useSignOut } from './use-sign-out';
export { WelcomeScreen } from './WelcomeScreen';
