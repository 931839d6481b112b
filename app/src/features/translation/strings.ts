import type { translationContract } from '@expat/contract/translation';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('translation', {
  translate: { en: 'Translate', zh: '翻译' },
  translating: { en: 'Translating…', zh: '翻译中…' },
  hideTranslation: { en: 'Hide translation', zh: '收起翻译' },
  machineTranslation: { en: 'Machine translation', zh: '机器翻译' },
});

export const errors: ErrorWording<typeof translationContract> = {
  translation_failed: {
    en: 'That couldn’t be translated. Try again later.',
    zh: '暂时无法翻译，请稍后再试。',
  },
};
