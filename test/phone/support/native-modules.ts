import { randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

// The modules that app/react-native.config.js excludes from each platform, or that exist only on the other one.
const unlinkedModules = {
  ios: /RNFB|Android$/,
  android: /^(AddCalendarEvent|RNCPushNotificationIOS)$/,
};

/** Stubs every native module. A method that is not listed here does nothing and resolves to undefined. */
export function createNativeModuleProxy(
  { platform, language, serverUrl, session, initialUrl, errors },
  extraModules,
) {
  const screen = { width: 390, height: 844, scale: 1, fontScale: 1 };
  const withConstants = (constants) => ({ getConstants: () => constants });
  const implementedModules = {
    ...extraModules,
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: withConstants({ Dimensions: { window: screen, screen } }),
    ExceptionsManager: {
      reportException: ({ message, stack }) =>
        errors.push(
          [message, ...stack.slice(0, 5).map((frame) => `${frame.methodName}:${frame.lineNumber}`)].join(
            '\n',
          ),
        ),
    },
    IntentAndroid: { getInitialURL: async () => initialUrl },
    LinkingManager: { getInitialURL: async () => initialUrl },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now(), timeOrigin: () => performance.timeOrigin },
    PlatformConstants: withConstants({
      osVersion: '18.0',
      Version: 35,
      reactNativeVersion: { major: 0, minor: 89, patch: 1 },
    }),
    ReactNativeFs: { readDir: async () => [] },
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: serverUrl } }) },
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) },
    RNGetRandomValues: { getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64') },
    RNKeychainManager: {
      getGenericPasswordForOptions: async () => (session ? { password: JSON.stringify(session) } : false),
    },
    RNLocalize: { getLocales: () => [{ languageCode: language }] },
    RNPermissions: {
      check: async () => 'denied',
      checkMultiple: async () => ({}),
      requestMultiple: async () => ({}),
      checkNotifications: async () => ({ status: 'granted', settings: {} }),
    },
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
  };

  function createModule(name) {
    if (unlinkedModules[platform].test(name)) return null;
    // A flag that returns undefined takes its JavaScript default.
    if (name === 'NativeReactNativeFeatureFlagsCxx') return new Proxy({}, { get: () => () => undefined });
    const methods = { ...withConstants({}), ...implementedModules[name] };
    return new Proxy(methods, { get: (_target, method) => methods[method] ?? (async () => undefined) });
  }
  return new Proxy({}, { get: (_target, name) => createModule(name) });
}

/** Stubs op-sqlite's native binding with an in-memory SQLite database. */
export function createSqliteProxy() {
  const database = new DatabaseSync(':memory:');
  const execute = async (statement, values = []) => ({ rows: database.prepare(statement).all(...values) });
  return { open: () => ({ execute }) };
}
