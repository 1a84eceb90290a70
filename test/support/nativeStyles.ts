import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes className resolve as on a phone, for the calling test file. Jest otherwise ignores it. */
export function setUpNativeStyles() {
  const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
