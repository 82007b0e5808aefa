/** Writes the README's screenshots from the sample business in the browser preview. */
import {type Browser, chromium, type Page} from '@playwright/test';
import sharp from 'sharp';

import {parseConfig} from '../../server/src/config';
import {createLogger} from '../../server/src/logger';
import {startServer} from '../../server/src/server';
import {getChromiumLaunchOptions} from '../chromium';
import {createTemporaryDatabase} from '../database';
import {startMailInbox} from '../mailInbox';
import {buildPreview, serveBuiltPreview} from '../previewServer';
import {TEST_LOGINS, TEST_PASSWORD} from '../seed/logins';
import {seedEmptyDatabase} from '../seed/seed';
import {createServerEnvironment} from '../serverEnvironment';

const OUTPUT_DIRECTORY = 'docs/screenshots';
/** Long enough for requests and animations to end. */
const RENDER_DELAY_MS = 3000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await sharp(await page.screenshot())
    .png({palette: true})
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function pressControl(
  page: Page,
  role: 'button' | 'link' | 'tab' | 'radio',
  name: string,
): Promise<void> {
  await page.getByRole(role, {name}).first().click();
}

async function captureScreens(
  browser: Browser,
  baseURL: string | undefined,
): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: {width: 1280, height: 800},
  });
  await page.goto('/');
  await page.getByLabel('E-mail').fill(TEST_LOGINS.admin.email);
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await pressControl(page, 'button', 'Sign in');
  await pressControl(page, 'button', 'Harbor Street');

  await pressControl(page, 'tab', 'Bikes');
  for (const tileName of [
    'Add City bike M',
    'Add City bike M',
    'Add Child trailer',
  ]) {
    await pressControl(page, 'button', tileName);
  }
  await pressControl(page, 'tab', 'All');
  await saveScreenshot(page, 'register');

  await pressControl(page, 'link', 'Today');
  await saveScreenshot(page, 'today');

  await pressControl(page, 'link', 'Settings');
  await pressControl(page, 'radio', 'Light');
  await pressControl(page, 'link', 'Orders');
  await pressControl(page, 'tab', 'Overdue');
  await saveScreenshot(page, 'orders');

  await pressControl(page, 'link', 'Reports');
  await saveScreenshot(page, 'reports');
}

async function captureScreenshots(): Promise<void> {
  const database = await createTemporaryDatabase();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const inbox = await startMailInbox();
    const config = parseConfig(
      createServerEnvironment(database.url, inbox.smtpUrl),
    );
    const logger = createLogger(process.stdout);
    await Promise.all([seedEmptyDatabase(config, logger), buildPreview()]);
    const server = await startServer({
      config,
      logger,
      getCurrentTime: () => new Date(),
    });
    const preview = await serveBuiltPreview(`http://127.0.0.1:${server.port}`);
    await captureScreens(browser, preview.url);
    await server.stop();
  } finally {
    await browser.close();
    await database.drop();
  }
}

void captureScreenshots().then(() => process.exit(0));
