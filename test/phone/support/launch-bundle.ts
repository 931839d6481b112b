import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { vi } from 'vitest';
import { createFabricStub } from './fabric.ts';
import { createNativeModuleProxy, createSqliteProxy } from './native-modules.ts';
import { createNetworkingStub } from './networking.ts';

const errorLogLevel = 3;
const renderDelayMs = 50;

const removeApisMissingInHermes = `
  Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat, getCanonicalLocales: Intl.getCanonicalLocales };
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.fromAsync;
  delete globalThis.Temporal;
  delete globalThis.WebAssembly;`;

/**
 * Runs the release bundle that `npm run bundle:phone` wrote, in a context that has only a phone's globals.
 * All of its JavaScript is real, including React Native and the adapters; only native code is stubbed.
 */
export function launchBundle({ platform, language, serverUrl, session, initialUrl }) {
  const errors = [];
  const callableModules = {};
  let isRunning = true;

  function runTask(task, ...args) {
    try {
      if (isRunning) task(...args);
    } catch (error) {
      errors.push(error.stack);
    }
  }
  const schedule = (task, delayMs, ...args) => Number(setTimeout(runTask, delayMs, task, ...args).unref());
  const emitEvent = (name, payload) =>
    runTask(() => callableModules.RCTDeviceEventEmitter().emit(name, payload));
  const fabric = createFabricStub(schedule);
  const networking = createNetworkingStub(platform, emitEvent);

  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, getModule) => (callableModules[name] = getModule),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ NativeProps: {}, Commands: {} }),
    __nativeComponentRegistry__hasComponent: () => true,
    __OPSQLiteProxy: createSqliteProxy(),
    HermesInternal: { hasPromise: () => true },
    nativeFabricUIManager: fabric.uiManager,
    nativeModuleProxy: createNativeModuleProxy(
      { platform, language, serverUrl, session, initialUrl, errors },
      networking.modules,
    ),
    nativeLoggingHook: (message, level) => level === errorLogLevel && errors.push(message),
    setTimeout: schedule,
    setInterval: (task, delayMs) => Number(setInterval(runTask, delayMs, task).unref()),
    requestAnimationFrame: (task) => schedule(task, 16, performance.now()),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    atob,
    btoa,
  });
  const filename = `build/phone/${platform}.js`;
  runInContext(removeApisMissingInHermes, context);
  runInContext(readFileSync(filename, 'utf8'), context, { filename });
  context.RN$AppRegistry.runApplication('ExpatSocial', { rootTag: 1, initialProps: {}, fabric: true });

  return {
    errors,
    getText: fabric.getText,
    findUnwrappedText: fabric.findUnwrappedText,
    /** Resolves once the screen has received its responses and rendered them. */
    async openLink(url) {
      emitEvent('url', { url });
      await sleep(renderDelayMs);
      await vi.waitUntil(networking.isIdle, { timeout: 30_000 });
      await sleep(renderDelayMs);
    },
    close() {
      isRunning = false;
      networking.close();
    },
  };
}
