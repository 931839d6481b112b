import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('partners', {
  title: { en: 'Book and order', zh: '预订与下单' },
  linkLabel: { en: '{{action}} {{host}}, opens in the browser', zh: '{{action}} {{host}}，将在浏览器中打开' },
  disclosure: {
    en: 'These open in your browser. Your booking is with the partner.',
    zh: '将在浏览器中打开，订单由合作方处理。',
  },
});
