import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('content-actions', {
  share: { en: 'Share', zh: '分享' },
});
