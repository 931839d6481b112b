import { defineStrings } from '../../i18n/strings';
import { useDevice } from '../../ports/device';
import { toast } from './toast';

const useStrings = defineStrings('links', {
  cannotOpen: { en: 'No app on this phone can open that.', zh: '手机上没有能打开此链接的应用。' },
});

/** Returns a function that opens a URL in another app, and shows a toast if none handles it. */
export function useOpenUrl(): (url: string) => void {
  const t = useStrings();
  const { otherApps } = useDevice();
  return (url) => void otherApps.open(url).catch(() => toast.error(t('cannotOpen')));
}
