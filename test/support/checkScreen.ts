import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Waits for pictures in view and for fades, whose halfway colours would fail the contrast check. */
function settle(page: Page) {
  return page.waitForFunction(() => {
    const isInView = (element: Element) => {
      const { top, bottom, left, right } = element.getBoundingClientRect();
      return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    };
    const isPassing = (animation: Animation) =>
      animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;
    return (
      [...document.images].filter(isInView).every((image) => image.complete) &&
      !document.getAnimations().some(isPassing)
    );
  });
}

/** Fails on a serious accessibility fault. With `SCREENSHOTS` set, it also saves a picture. */
export async function checkScreen(page: Page, name: string) {
  await settle(page);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
  }

  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], preload: false })`,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html} ${nodes[0]?.failureSummary}`,
    );
  expect.soft(serious, `Accessibility of ${name}`).toEqual([]);
}
