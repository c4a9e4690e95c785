import fs from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import {themes} from '../../../app/src/theme/tokens.js';
import {auditScreen} from '../../e2e/support/auditScreen.js';
import {emulatePhone, waitForStableLayout} from './emulatePhone.js';
import {findLayoutFaults} from './findLayoutFaults.js';

export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');

const CATALOGUE_NAMES = fs
  .readdirSync(path.join(import.meta.dirname, '../../../app/src/i18n/en'))
  .map(fileName => path.parse(fileName).name);
const CATALOGUE_KEY_PATTERN = new RegExp(`\\b(${CATALOGUE_NAMES.join('|')})\\.[a-z]`, 'i');

const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const LARGE_PHONE = {width: 430, height: 932, insets: {top: 59, bottom: 34}};
const VARIANTS = [
  {name: '320-large-text', phone: {...SMALL_PHONE, fontScale: 1.5}, colorSchemes: ['light']},
  {name: '320', phone: SMALL_PHONE, colorSchemes: ['light', 'dark']},
  {name: '430', phone: LARGE_PHONE, colorSchemes: ['dark', 'light'], isAudited: true},
];
const MAX_HEIGHT = 9000;
const MAX_RESIZE_COUNT = 3;
// Headers, footers and banners leave at least this much height for scrolling content.
const MIN_SCROLL_AREA_HEIGHT = 250;

/** Runs in the page. Measures the scroll area that hides the most content. */
function measureScrollArea() {
  const root = [...document.querySelectorAll('[data-testid=modal-layer]')].at(-1) ?? document;
  const scrollers = [...root.querySelectorAll('div')].filter(
    element =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden=true]'),
  );
  return [document.documentElement, ...scrollers]
    .map(({clientHeight, scrollHeight}) => ({
      visibleHeight: clientHeight,
      hiddenHeight: scrollHeight - clientHeight,
    }))
    .sort((first, second) => second.hiddenHeight - first.hiddenHeight)[0];
}

/** Makes the viewport as tall as its content. It repeats, because some content grows with the viewport. */
async function revealHiddenContent(page, maxHeight) {
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount++) {
    const {hiddenHeight} = await page.evaluate(measureScrollArea);
    const {width, height} = page.viewportSize();
    if (hiddenHeight <= 0 || height >= maxHeight) return;
    await page.setViewportSize({width, height: Math.min(maxHeight, height + hiddenHeight)});
    await waitForStableLayout(page);
  }
}

/** Saves and checks the whole of `page` in each variant. `maxHeight` shortens a long list. */
export async function captureScreen(page, screenName, {maxHeight = MAX_HEIGHT} = {}) {
  const faults = [];
  for (const {name, phone, colorSchemes, isAudited} of VARIANTS) {
    await emulatePhone(page, phone);
    const {visibleHeight} = await page.evaluate(measureScrollArea);
    if (visibleHeight < MIN_SCROLL_AREA_HEIGHT)
      faults.push(`${name}: scroll area of ${visibleHeight} points`);
    await revealHiddenContent(page, maxHeight);
    const {minTouchSize} = themes.light;
    const layoutFaults = await page.evaluate(findLayoutFaults, {minTouchSize});
    faults.push(...layoutFaults.map(fault => `${name}: ${fault}`));

    for (const colorScheme of colorSchemes) {
      const fileName = `${screenName}-${name}-${colorScheme}.png`;
      await page.emulateMedia({colorScheme});
      if (colorScheme !== colorSchemes[0]) await waitForStableLayout(page);
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
      if (isAudited) await auditScreen(page, fileName);
    }
  }
  expect
    .soft(await page.locator('body').innerText(), `text of ${screenName}`)
    .not.toMatch(CATALOGUE_KEY_PATTERN);
  expect.soft(faults, `layout of ${screenName}`).toEqual([]);
  await emulatePhone(page, LARGE_PHONE);
}
