import { existsSync } from 'node:fs';
import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { OperatorError } from '../server/src/platform/operator-error.ts';

const macPath = '/Applications/Chromium.app/Contents/MacOS/Chromium';

const disabledFeatures = [
  // Chromium otherwise renders two hidden address-bar pages per window, at over a CPU-second each time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // A spare renderer is started for each browser context, and a one-page context never uses it.
  'SpareRendererForSitePerProcess',
  // This flag replaces Playwright's own list, so its entries against background requests are repeated.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true }));
  const path = [process.env.CHROMIUM_PATH, ...onPath, existsSync(macPath) && macPath].find(Boolean);
  if (!path) throw new OperatorError('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return path;
}

export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  // Maps need WebGL, which a machine without a graphics card draws in software.
  return {
    executablePath: findChromium(),
    args: [
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      `--disable-features=${disabledFeatures.join()}`,
      ...extraArgs,
    ],
  };
}
