import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const SCREENSHOT_SIZES = [
  {width: 320, height: 640},
  {width: 430, height: 932},
];
const MAX_SCREENSHOT_HEIGHT = 2200;
const LAYOUT_DELAY_MS = 350;

async function expectNoAxeViolations(page, name) {
  // A fading modal has intermediate colours.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        animation =>
          animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity,
      ),
  );
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const descriptions = violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
  expect.soft(descriptions, `accessibility of ${name}`).toEqual([]);
}

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('html, div')].filter(
    element =>
      element.checkVisibility() &&
      (element === document.documentElement ||
        /auto|scroll/.test(getComputedStyle(element).overflowY)),
  );
  return Math.max(0, ...scrollers.map(element => element.scrollHeight - element.clientHeight));
}

async function captureScreenshots(page, name, outputDirectory) {
  const originalSize = page.viewportSize();
  for (const size of SCREENSHOT_SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const height = Math.min(
      MAX_SCREENSHOT_HEIGHT,
      size.height + (await page.evaluate(measureHiddenHeight)),
    );
    await page.setViewportSize({...size, height});
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}-${size.width}-${colorScheme}.png`),
      });
      if (colorScheme === 'dark' && size === SCREENSHOT_SIZES[0])
        await expectNoAxeViolations(page, `${name} (dark)`);
    }
  }
  await page.setViewportSize(originalSize);
}

/**
 * Fails on a serious axe violation or a raw value in the visible text. With SCREENSHOT_DIRECTORY set,
 * it also saves the screen in both themes and at both widths.
 */
export async function auditScreen(page, name) {
  expect
    .soft(await page.locator('body').innerText())
    .not.toMatch(/\b(NaN|undefined|null|Infinity)\b|\[object |\{\{|\$t\(/);
  await expectNoAxeViolations(page, name);
  if (process.env.SCREENSHOT_DIRECTORY)
    await captureScreenshots(page, name, process.env.SCREENSHOT_DIRECTORY);
}
