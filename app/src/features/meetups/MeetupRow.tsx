import type { MeetupPlan } from '@expat/contract/meetups';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Column, Icon, Pill, Row, space, Text, Touchable } from '../../ui';
import { getVenueName } from '../venues';
import { useStrings } from './strings';

export function MeetupRow({ proposal, member }: MeetupPlan): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      label={null}
      onPress={() => navigation.navigate('Meetup', { proposalId: proposal.id })}
      style={styles.row}
    >
      <Avatar member={member} size={52} />
      <Column isFlexible gap="xs">
        <Text variant="title" numberOfLines={2}>
          {t('meetupWith', { name: member.displayName })}
        </Text>
        <Column>
          <Text variant="detail">{format.dateTime(proposal.at, proposal.timeZone)}</Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {getVenueName(proposal.venue, locale)}
          </Text>
        </Column>
        {proposal.state === 'pending' && proposal.proposerId === member.id && (
          <Row>
            <Pill label={t('needsOwnReply')} tone="gold" />
          </Row>
        )}
      </Column>
      <Icon shape={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
