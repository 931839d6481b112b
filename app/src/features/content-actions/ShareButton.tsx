import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDevice } from '../../ports/device';
import { IconButton } from '../../ui';
import { useStrings } from './strings';

interface ShareButtonProps {
  /** The text above the link. Null and empty lines are omitted. */
  lines: (string | null)[];
  /** The deep link's path, such as `venues/<id>`. */
  path: string;
}

export function ShareButton({ lines, path }: ShareButtonProps): ReactNode {
  const t = useStrings();
  const { otherApps } = useDevice();
  const text = [...lines, `expatsocial://${path}`].filter(Boolean).join('\n');
  return <IconButton icon={Share} label={t('share')} onPress={() => void otherApps.share(text)} />;
}
