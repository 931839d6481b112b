import type { MeetProposal } from '@expat/contract/meetups';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Column, Text } from '../../ui';
import { IconLine } from './IconLine';
import { useStrings } from './strings';

export function VenueBackground({ background }: Pick<MeetProposal, 'background'>): ReactNode {
  const { listing, independentReviewCount, usualSpendFen } = background;
  const t = useStrings();
  const format = useFormat();
  const isVerified = listing === 'verified';
  return (
    <Column gap="xs">
      <Text variant="detail" isStrong>
        {t('backgroundTitle')}
      </Text>
      <IconLine icon={isVerified ? BadgeCheck : CircleDashed} text={t(listing)} />
      <IconLine icon={MessageSquareText} text={t('independentReviews', { count: independentReviewCount })} />
      <IconLine
        icon={Wallet}
        text={
          usualSpendFen === null
            ? t('spendUnknown')
            : t('usualSpend', { amount: format.money(usualSpendFen) })
        }
      />
    </Column>
  );
}
