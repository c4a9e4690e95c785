import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const MAX_ATTEMPT_COUNT = 4;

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

function observeMutations() {
  const state = {hasMutated: false};
  new MutationObserver((records, observer) => {
    state.hasMutated = true;
    observer.disconnect();
  }).observe(document.body, {subtree: true, childList: true, attributes: true});
  return state;
}

async function runAxe(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

/**
 * A transition can start during the analysis, for example after a response or a toast's timeout.
 * An analysis that finds violations is therefore repeated if the DOM mutated meanwhile.
 */
export async function listAxeViolations(page) {
  for (let attemptCount = 1; ; attemptCount++) {
    const mutationState = await page.evaluateHandle(observeMutations);
    await page.waitForFunction(hasFinishedTransitions);
    const violations = await runAxe(page);
    if (violations.length === 0 || attemptCount === MAX_ATTEMPT_COUNT) return violations;
    if (!(await mutationState.evaluate(state => state.hasMutated))) return violations;
  }
}

/** Fails on a serious axe violation or a raw value in the visible text. The caller awaits the content. */
export async function auditScreen(page, name) {
  expect
    .soft(await page.locator('body').innerText())
    .not.toMatch(/\b(NaN|undefined|null|Infinity)\b|\[object |\{\{/);
  expect.soft(await listAxeViolations(page), `accessibility of ${name}`).toEqual([]);
}
