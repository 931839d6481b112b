import type { FollowListItem } from '@expat/contract/follows';
import { useFormat, useLocale } from '../../i18n';
import { formatCityName } from '../geo';
import { useStrings } from './strings';

/** The home city, if any, and the follower count. */
export function useMemberDetails({ city, followerCount }: FollowListItem): string[] {
  const t = useStrings();
  const locale = useLocale();
  const values = { count: followerCount, total: useFormat().count(followerCount) };
  return [...(city ? [formatCityName(city, locale)] : []), t('followerCount', values)];
}
