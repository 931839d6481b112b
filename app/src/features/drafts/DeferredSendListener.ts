import { useStore } from 'jotai';
import { useEffect } from 'react';
import { draftsAtom } from '../../data';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { toast } from '../../ui';
import { countRejectedRetries, subscribeToDeferredSends } from './deferred-sends';
import { useStrings } from './strings';

/** Shows the outcome of a draft that was sent or rejected after its composer closed. */
export function DeferredSendListener(): null {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => subscribeToDeferredSends((sentText) => toast.success(sentText[locale])), [locale]);

  useEffect(() => {
    let previousDrafts = store.get(draftsAtom);
    return store.sub(draftsAtom, () => {
      const drafts = store.get(draftsAtom);
      const count = countRejectedRetries(previousDrafts, drafts);
      previousDrafts = drafts;
      if (count > 0) toast.error(t('refusedCount', { count }), () => navigation.navigate('Drafts'));
    });
  }, [store, t, navigation]);

  return null;
}
