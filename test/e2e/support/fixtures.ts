import type { Role } from '@jurat/domain/model/firm';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { i18n } from 'i18next';
import { AMARA, type DemoAccount } from '../../../dev/demo/demoAccounts';
import { API_PROXY_PATH } from '../../../dev/devApi';
import { createI18n } from '../../../src/i18n/createI18n';
import { selectLanguage } from '../../../src/i18n/selectLanguage';
import {
  createApiClient,
  createFirmWithAdmin,
  joinAsMember,
  requireSuccess,
  type TestMember,
} from '../../helpers/apiClient';
import { createDeviceControls, type Device } from './device';
import { getPreviewOrigin, SEED_DEMO_FIRM_PATH } from './urls';

type DeviceOptions = Pick<
  BrowserContextOptions,
  'colorScheme' | 'hasTouch' | 'locale' | 'reducedMotion' | 'timezoneId' | 'viewport'
>;

/** `account` is the signed-in member, and also an API client with a session of its own. */
export type MemberDevice = Device & { account: TestMember };

interface Fixtures {
  apiUrl: string;
  /** The admin of a firm that is created for this test. */
  firmAdmin: TestMember;
  /** Opens a new installation, signed out. `reload()` relaunches it with its storage intact. */
  openDevice(name: string, options?: DeviceOptions): Promise<Device>;
  /** Opens a device signed in as `firmAdmin`, or as a new clerk or officer of that firm. */
  openMemberDevice(role: Role, options?: DeviceOptions): Promise<MemberDevice>;
  /** Opens a device signed in to the demo firm, which all tests of a run share. */
  openDemoDevice(account?: DemoAccount, options?: DeviceOptions): Promise<Device>;
  /** The app's translations, in the language of the `locale` option. */
  t: i18n['t'];
}

const DISPLAY_NAMES = { clerk: 'Clara Benoit', officer: 'Samir Finch' };

export const test = baseTest.extend<Fixtures>({
  apiUrl: ({}, provide) => provide(getPreviewOrigin() + API_PROXY_PATH),

  firmAdmin: async ({ apiUrl }, provide) => provide(await createFirmWithAdmin(apiUrl)),

  t: ({ locale }, provide) => provide(createI18n(selectLanguage([locale ?? ''])).t),

  openDevice: async ({ browser }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    const consoleErrors: string[] = [];

    await provide(async (name, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack || error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          consoleErrors.push(`${name}: ${message.text()}`);
        }
      });
      await page.goto(`${getPreviewOrigin()}/?device=${encodeURIComponent(name)}`);
      return Object.assign(page, createDeviceControls(page));
    });

    await Promise.all(contexts.map(context => context.close()));
    for (const consoleError of new Set(consoleErrors)) {
      await testInfo.attach('console.error', { body: consoleError });
    }
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },

  openMemberDevice: ({ firmAdmin, openDevice }, provide) =>
    provide(async (role, options) => {
      const account =
        role === 'admin'
          ? firmAdmin
          : await joinAsMember(firmAdmin, role, { displayName: DISPLAY_NAMES[role] });
      const device = await openDevice('Pixel 9', options);
      await device.signIn(account);
      return Object.assign(device, { account });
    }),

  openDemoDevice: async ({ apiUrl, openDevice }, provide) => {
    await requireSuccess(createApiClient(apiUrl).post(SEED_DEMO_FIRM_PATH));
    await provide(async (account = AMARA, options = {}) => {
      const device = await openDevice('iPhone', options);
      await device.signIn(account);
      return device;
    });
  },
});

export { expect };
