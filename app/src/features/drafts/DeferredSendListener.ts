import { useStore } from 'jotai';
import { useEffect } from 'react';
import { draftsAtom, isRefused, useServices } from '../../data';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { toast } from '../../ui';
import { useStrings } from './strings';

/** Shows the outcome of a draft that was sent or refused after its composer closed. */
export function DeferredSendListener(): null {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const store = useStore();
  const { outbox } = useServices();

  useEffect(
    () =>
      outbox.onRetrySettled((draft, outcome) => {
        const { sentText } = outbox.kindOf(draft);
        if (outcome === 'refused') {
          const count = store.get(draftsAtom).filter(isRefused).length;
          toast.error(t('refusedCount', { count }), () => navigation.navigate('Drafts'));
        } else if (sentText) {
          toast.success(sentText[locale]);
        }
      }),
    [outbox, store, t, locale, navigation],
  );

  return null;
}
