import type { StorySummary } from '@expat/contract/stories';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { useAccount, useServiceConfig } from '../../data';
import { useDevice } from '../../ports/device';
import { Button } from '../../ui';
import { useStrings } from './strings';
import { TipSheet } from './TipSheet';

/** False for the member's own story, and where the server has no payments or has tips off for this platform. */
export function useCanTip(story: StorySummary | undefined): boolean {
  const account = useAccount();
  const config = useServiceConfig();
  const { platform } = useDevice();
  if (story?.state !== 'published' || story.author.id === account.id) return false;
  return config !== undefined && config.payments && !config.tipsOffOn.includes(platform);
}

export function TipButton({ story }: { story: StorySummary }): ReactNode {
  const t = useStrings();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={t('tip')} icon={HandCoins} isCompact onPress={() => setOpen(true)} />
      {isOpen && <TipSheet story={story} onClose={() => setOpen(false)} />}
    </>
  );
}
