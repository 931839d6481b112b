import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { isPermanent, toFailure } from '../../data/api-error';
import { useIsOnline } from '../../data/live';
import type { Loadable } from '../../data/queries/use-query';
import { useCommonStrings } from '../../i18n/common';
import { useErrorText } from '../../i18n/errors';
import { Scroll } from '../layout/Scroll';
import { Column } from '../layout/stacks';
import type { Space } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { RowsSkeleton } from './Skeleton';

export function LoadFailure({ error, reload }: { error: Error; reload: () => Promise<unknown> }): ReactNode {
  const t = useCommonStrings();
  const title = useErrorText()(error);
  return isPermanent(toFailure(error)) ? (
    <EmptyState icon={EyeOff} title={title} />
  ) : (
    <EmptyState
      icon={CloudAlert}
      title={title}
      action={{ label: t('retry'), variant: 'secondary', onPress: () => void reload() }}
    />
  );
}

/** Says that what is shown could not be brought up to date. Offline, the screen's banner already does. */
export function StaleNotice({ query }: { query: Loadable<unknown> }): ReactNode {
  const t = useCommonStrings();
  const errorText = useErrorText();
  if (!useIsOnline() || !query.error || query.data === undefined) return null;
  return (
    <Notice
      text={errorText(query.error)}
      action={{ label: t('retry'), onPress: () => void query.reload() }}
    />
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Fills a screen with a skeleton or the failure until there is data. The children lay themselves out. */
export function Loaded<Data>({ query, skeleton = <RowsSkeleton />, children }: LoadedProps<Data>): ReactNode {
  const t = useCommonStrings();
  if (query.data !== undefined) return children(query.data);
  return (
    <Scroll>
      {query.error ? (
        <LoadFailure error={query.error} reload={query.reload} />
      ) : (
        <Column accessible role="progressbar" aria-label={t('loading')} gap="xl">
          {skeleton}
        </Column>
      )}
    </Scroll>
  );
}

/** `Loaded` with its children in a `Scroll` that can be pulled to refresh. */
export function LoadedScroll<Data>({
  children,
  gap,
  ...loaded
}: LoadedProps<Data> & { gap?: Space }): ReactNode {
  return (
    <Loaded {...loaded}>
      {(data) => (
        <Scroll gap={gap} onRefresh={loaded.query.reload}>
          <StaleNotice query={loaded.query} />
          {children(data)}
        </Scroll>
      )}
    </Loaded>
  );
}
