import type { CaseSummary } from '@expat/contract/moderation';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { Pill } from '../../ui';
import { useStrings } from './strings';

type CaseStatusProps = Pick<CaseSummary, 'state' | 'isHidden'> & { isDeleted: boolean };

export function CaseStatus({ state, isHidden, isDeleted }: CaseStatusProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  if (isDeleted) return <Pill label={t('deleted')} />;
  if (state === 'hidden') return <Pill label={common('hidden')} tone="brand" icon={EyeOff} />;
  if (state === 'kept') return <Pill label={t('kept')} tone="jade" icon={Eye} />;
  return isHidden ? (
    <Pill label={t('autoHidden')} tone="gold" icon={EyeOff} />
  ) : (
    <Pill label={t('stillVisible')} icon={Eye} />
  );
}
