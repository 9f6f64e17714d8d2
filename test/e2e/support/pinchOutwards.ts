import type { Page } from '@playwright/test';

const FINGER_OFFSETS = [20, 35, 50, 70, 100, 140];

/** Moves two fingers apart from `center`. Playwright's own touchscreen only taps. */
export async function pinchOutwards(page: Page, center: { x: number; y: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, offset] of FINGER_OFFSETS.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: center.x - offset, y: center.y },
        { id: 1, x: center.x + offset, y: center.y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
