import { Provider as StoreProvider, useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Runtime } from './data/services';
import { localeAtom, LocaleContext } from './i18n/locale';
import { type Device, DeviceContext } from './ports/device';
import { CrashBoundary, CrashScreen } from './shell/CrashBoundary';
import { Navigator } from './shell/Navigator';
import { ServicesProvider } from './shell/ServicesProvider';
import { startRuntime } from './shell/start-runtime';
import { ToastHost } from './ui/feedback/ToastHost';
import { FontScaleProvider } from './ui/theme/font-scale';
import { SchemeContext } from './ui/theme/styles';
import { palettes } from './ui/theme/tokens';

function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  return <LocaleContext value={useAtomValue(localeAtom)}>{children}</LocaleContext>;
}

function Started({ device }: { device: Device }): ReactNode {
  const [start, setStart] = useState<Runtime | 'starting' | 'failed'>('starting');
  useEffect(() => {
    if (start !== 'starting') return;
    startRuntime(device).then(setStart, (error) => {
      device.errorReporter.report(error);
      setStart('failed');
    });
  }, [device, start]);

  if (start === 'starting') return null;
  if (start === 'failed') return <CrashScreen onRetry={() => setStart('starting')} />;
  return (
    <StoreProvider store={start.store}>
      <CrashBoundary device={device}>
        <ServicesProvider runtime={start}>
          <LocaleProvider>
            <Navigator />
          </LocaleProvider>
        </ServicesProvider>
      </CrashBoundary>
      <ToastHost />
    </StoreProvider>
  );
}

export function App({ device }: { device: Device }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <DeviceContext value={device}>
      <SchemeContext value={scheme}>
        <SafeAreaProvider>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          <View style={{ flex: 1, backgroundColor: palettes[scheme].background }}>
            <FontScaleProvider>
              <Started device={device} />
            </FontScaleProvider>
          </View>
        </SafeAreaProvider>
      </SchemeContext>
    </DeviceContext>
  );
}
