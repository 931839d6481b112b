import { moderation } from '@expat/contract/moderation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import { EmptyState, PagedList, Screen, Section, Segmented } from '../../ui';
import { CaseCard } from './CaseCard';
import { EditorTools } from './EditorTools';
import { useStrings } from './strings';

export function ModerationScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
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
                    { value: 'hidden', label: common('hidden') },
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
