export { useCommonStrings } from './common';
export { type ErrorWording, useErrorText } from './errors';
export { useFormat } from './format';
export { localeAtom, optionsOf, useLocale } from './locale';
export { defineStrings } from './strings';
