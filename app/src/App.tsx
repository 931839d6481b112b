import { Provider as StoreProvider } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Runtime } from './data/services';
import { type Device, DeviceContext } from './ports/device';
import { CrashBoundary, CrashScreen } from './shell/CrashBoundary';
import { Navigator } from './shell/Navigator';
import { ServicesProvider } from './shell/ServicesProvider';
import { startRuntime } from './shell/start-runtime';
import { themedStyles, useScheme } from './ui';
import { ToastHost } from './ui/feedback/ToastHost';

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
      <CrashBoundary errorReporter={device.errorReporter}>
        <ServicesProvider runtime={start}>
          <Navigator />
        </ServicesProvider>
      </CrashBoundary>
      <ToastHost />
    </StoreProvider>
  );
}

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider>
        <StatusBar barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'} />
        <View style={useStyles().app}>
          <Started device={device} />
        </View>
      </SafeAreaProvider>
    </DeviceContext>
  );
}

const useStyles = themedStyles((palette) => ({ app: { flex: 1, backgroundColor: palette.background } }));
