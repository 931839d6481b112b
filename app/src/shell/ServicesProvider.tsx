import { QueryClientProvider } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { AccountContext } from '../data/account';
import { openServices, type Runtime, type Services, ServicesContext } from '../data/services';
import { sessionAtom } from '../data/session';
import { formatError } from '../i18n/errors';
import { localeAtom } from '../i18n/locale';
import { toast } from '../ui';

/** Gives each session its own services, and draws nothing while one gives way to the next. */
export function ServicesProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const session = useAtomValue(sessionAtom);
  const token = session?.token;
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    let isCurrent = true;
    const opened = openServices(runtime, () =>
      toast.error(formatError(runtime.store.get(localeAtom), { code: 'signed_out' })),
    );
    void opened.restored
      .catch((error) => runtime.device.errorReporter.report(error))
      .then(() => isCurrent && setServices(opened));
    return () => {
      isCurrent = false;
      opened.close();
    };
  }, [runtime, token]);

  if (!services || services.token !== token) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <AccountContext value={session?.account ?? null}>{children}</AccountContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
