import path from 'node:path';
import { test, type Page } from '@playwright/test';
import { LOCALES, SELECTED_VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

/** Playwright cannot fast-forward or observe the animations and layouts that JavaScript drives. */
const TRANSITION_DURATION_MS = 450;

const LOADING_THUMBNAIL_SELECTOR = '[aria-hidden="true"][aria-busy="true"]';

// These disappear on a timer, so they would be in some variants of a picture and not in others.
const SYSTEM_REQUEST_SELECTOR = '.system-request';
const TOAST_SELECTOR = '[data-testid="toastAnimatedContainer"]';

interface CaptureOptions {
  /** Runs after each variant's viewport is set. */
  prepareVariant?: () => Promise<void>;
  /** For a toast that lasts through every variant, or that `prepareVariant` triggers. */
  includeToast?: boolean;
}

async function waitForRendering(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page
    .locator(LOADING_THUMBNAIL_SELECTOR)
    .first()
    .waitFor({ state: 'hidden', timeout: 60_000 });
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
}

/** Writes `screenshots/NAME.VARIANT.png` for each selected variant of the scenario's language. */
export async function captureScreen(
  device: Page,
  name: string,
  { prepareVariant, includeToast = false }: CaptureOptions = {},
): Promise<void> {
  const { locale } = test.info().project.use;
  const variants = SELECTED_VARIANTS.filter(variant => LOCALES[variant.language] === locale);
  const initialViewport = device.viewportSize();
  const hiddenSelector = includeToast
    ? SYSTEM_REQUEST_SELECTOR
    : `${SYSTEM_REQUEST_SELECTOR}, ${TOAST_SELECTOR}`;

  for (const variant of variants) {
    await device.setViewportSize(variant.viewport);
    await device.emulateMedia({ colorScheme: variant.colorScheme });
    await prepareVariant?.();
    await waitForRendering(device);
    await device.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
      style: `${hiddenSelector} { visibility: hidden; }`,
    });
  }

  await device.emulateMedia({ colorScheme: 'light' });
  if (initialViewport) {
    await device.setViewportSize(initialViewport);
  }
}

/** Captures a case's detail scrolled to its section tabs, whose offset depends on the viewport. */
export function captureCaseSection(device: Page, name: string): Promise<void> {
  return captureScreen(device, name, {
    async prepareVariant() {
      await waitForRendering(device);
      const tab = device.getByRole('tab', { name: 'Documents', includeHidden: true }).first();
      await tab.evaluate(element => element.scrollIntoView());
    },
  });
}
