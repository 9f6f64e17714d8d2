import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SIZES } from '../../../src/constants/theme';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Rules about a browser's Tab key. VoiceOver and TalkBack traverse the accessibility tree. */
const TAB_KEY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

const CONTROL_ROLES = ['checkbox', 'radio', 'searchbox', 'switch', 'tab', 'textbox'] as const;

/** The controls under `root` that a screen reader can focus, in its order. */
export function getControls(root: Pick<Page, 'getByRole'>) {
  return CONTROL_ROLES.reduce(
    (controls, role) => controls.or(root.getByRole(role)),
    root.getByRole('button'),
  );
}

function measureControls(device: Page) {
  return getControls(device).evaluateAll(elements =>
    elements.map(element => {
      const { left, top, bottom, width, height } = element.getBoundingClientRect();
      const topmostElement = document.elementFromPoint(left + width / 2, top + height / 2);
      return {
        name: element.ariaLabel ?? element.textContent,
        top,
        bottom,
        shortestSide: Math.round(Math.min(width, height)),
        isOnScreen: element.contains(topmostElement),
      };
    }),
  );
}

async function findLayoutViolations(device: Page): Promise<string[]> {
  const controls = await measureControls(device);
  const smallControls = controls.filter(control => control.shortestSide < SIZES.touchTarget);
  const misorderedControls = controls
    .filter(control => control.isOnScreen)
    .filter((control, index, siblings) => control.bottom <= (siblings[index - 1]?.top ?? 0));
  return [
    ...smallControls.map(({ name, shortestSide }) => `target of ${shortestSide} pt: ${name}`),
    ...misorderedControls.map(({ name }) => `focused after a control below it: ${name}`),
  ];
}

/** A switch row draws a hidden `Switch`, which the preview renders as a nested `<input>`. */
function isSwitchIndicator(ruleId: string, html: string): boolean {
  return ruleId === 'nested-interactive' && /^<[^>]* role="switch"/.test(html);
}

async function findAxeViolations(axeBuilder: AxeBuilder): Promise<string[]> {
  // Legacy mode analyses in the page itself, instead of opening a second page for each run.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(node => !isSwitchIndicator(id, node.html))
      .map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Checks roles, labels, target sizes, focus order, and the contrast of both colour schemes. */
export async function expectAccessibleScreen(device: Page, screenName: string): Promise<void> {
  await device.emulateMedia({ colorScheme: 'dark' });
  const darkViolations = await findAxeViolations(
    new AxeBuilder({ page: device }).withRules('color-contrast'),
  );
  await device.emulateMedia({ colorScheme: 'light' });
  const lightViolations = await findAxeViolations(
    new AxeBuilder({ page: device }).withTags(WCAG_TAGS).disableRules(TAB_KEY_RULES),
  );
  const layoutViolations = await findLayoutViolations(device);

  expect.soft([...darkViolations, ...lightViolations, ...layoutViolations], screenName).toEqual([]);
}
