import { deepLinkPrefix } from '@expat/contract/notifications';
import { useLinkTo } from '@react-navigation/native';
import { toast } from '../../ui';
import { useStrings } from './strings';

/** Opens a deep link, given with or without its prefix. */
export function useOpenLink(): (link: string) => void {
  const t = useStrings();
  const linkTo = useLinkTo();
  return (link) => {
    try {
      linkTo(`/${link.replace(deepLinkPrefix, '')}`);
    } catch {
      // linkTo throws for a path that matches no screen, which a newer server can send to an older app.
      toast.info(t('updateRequired'));
    }
  };
}
