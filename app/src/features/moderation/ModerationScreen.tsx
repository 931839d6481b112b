import { moderation } from '@expat/contract/moderation';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, usePagedQuery } from '../../data';
import { useNavigation } from '../../navigation';
import { Chip, EmptyState, PagedList, Row, Screen, Section, Segmented } from '../../ui';
import { CaseCard } from './CaseCard';
import { useStrings } from './strings';

const editorTools = [
  { label: 'events', icon: Ticket, route: 'ManageEvents' },
  { label: 'guides', icon: BookOpen, route: 'MyGuides' },
  { label: 'venues', icon: MapPin, route: 'VenueQueue' },
  { label: 'members', icon: UsersRound, route: 'MemberSearch' },
  { label: 'payouts', icon: Wallet, route: 'Payouts' },
  { label: 'refunds', icon: Undo2, route: 'OwedRefunds' },
  { label: 'actionLog', icon: ScrollText, route: 'ActionLog' },
] as const;

function EditorTools(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Row wraps style={styles.tools}>
      {editorTools.map(({ label, icon, route }) => (
        <Chip key={route} label={t(label)} icon={icon} onPress={() => navigation.navigate(route)} />
      ))}
    </Row>
  );
}

export function ModerationScreen(): ReactNode {
  const t = useStrings();
  const isEditor = useAccount().role === 'editor';
  const [state, setState] = useState<'open' | 'hidden'>('open');
  const cases = usePagedQuery(moderation.listCases, { state });

  return (
    <Screen title={t('title')}>
      <PagedList
        query={cases}
        keyOf={(summary) => summary.id}
        estimatedHeight={200}
        header={
          isEditor && (
            <>
              <EditorTools />
              <Section title={t('reports')}>
                <Segmented
                  label={t('reports')}
                  value={state}
                  onChange={setState}
                  options={[
                    { value: 'open', label: t('openCases') },
                    { value: 'hidden', label: t('hidden') },
                  ]}
                />
              </Section>
            </>
          )
        }
        empty={
          <EmptyState icon={ShieldCheck} title={t(state === 'open' ? 'noOpenCases' : 'noHiddenCases')} />
        }
        renderItem={(summary) => <CaseCard summary={summary} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tools: { rowGap: 0 } });
