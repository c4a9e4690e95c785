import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** A fading modal or toast has intermediate colours, and react-native-web sets a modal's role after its fade. */
function hasFinishedTransitions() {
  const isAnimating = document
    .getAnimations()
    .some(
      ({playState, effect}) =>
        playState === 'running' && effect.getTiming().iterations !== Infinity,
    );
  const topModal = [...document.querySelectorAll('div[aria-modal]')].at(-1);
  const toast = document.querySelector(
    '[data-testid=toastAnimatedContainer]:has([data-testid=toast])',
  );
  const isToastFading = toast && getComputedStyle(toast).opacity !== '1';
  return !isAnimating && !isToastFading && (!topModal || topModal.hasAttribute('role'));
}

async function expectNoAxeViolations(page, name) {
  await page.waitForFunction(hasFinishedTransitions);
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

/** Fails on a serious axe violation or a raw value in the visible text. */
export async function auditScreen(page, name) {
  expect
    .soft(await page.locator('body').innerText())
    .not.toMatch(/\b(NaN|undefined|null|Infinity)\b|\[object |\{\{/);
  await expectNoAxeViolations(page, name);
}
