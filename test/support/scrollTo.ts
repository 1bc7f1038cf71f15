import { expect, type Locator } from '@playwright/test';

/** Scrolls down to something in a list, which draws nothing that is far from the screen. */
export async function scrollTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(4, 400);
  await expect(async () => {
    if (!(await target.isVisible())) await mouse.wheel(0, 300);
    await expect(target).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 15_000 });
  await target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
