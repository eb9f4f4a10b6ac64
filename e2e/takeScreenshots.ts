// Usage: npm run screenshots -- [--width 320] [--height 844] [--themes light,dark,garage] [name prefix ...]
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { ALL_SCREENS } from './screens/allScreens';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './support/browser';
import { openPreview, waitUntilSettled } from './support/interactions';
import { startPreviewServer } from './support/previewServer';

const OUTPUT_DIRECTORY = 'test-results/screenshots';

async function takeScreenshots() {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: '390' },
      height: { type: 'string', default: '844' },
      themes: { type: 'string', default: 'light,dark,garage' },
    },
  });
  const viewport = { width: Number(values.width), height: Number(values.height) };
  const states = ALL_SCREENS.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  const { url, stopServer } = await startPreviewServer();
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);

  try {
    for (const { name, params, open } of states) {
      for (const theme of values.themes.split(',')) {
        const page = await browser.newPage({
          ...PHONE_CONTEXT_OPTIONS,
          viewport,
          baseURL: url,
          colorScheme: theme === 'dark' ? 'dark' : 'light',
        });
        page.on('pageerror', (error) => console.error(`${name}: ${error.stack}`));
        page.on(
          'console',
          (message) => ['warning', 'error'].includes(message.type()) && console.error(`${name}: ${message.text()}`),
        );
        await openPreview(page, { ...params, ...(theme === 'garage' && { garageMode: 1 }) });
        await open(page);
        await waitUntilSettled(page);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${theme}.${viewport.width}.png` });
        await page.close();
      }
    }
    console.log(`Wrote ${states.length} screens to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    stopServer();
  }
}

void takeScreenshots();
