import {expect, test} from '@playwright/test';
import {listAxeViolations} from './support/auditScreen.js';

const setBody = (page, body) =>
  page.setContent(`<!doctype html><html lang="en"><title>Audit</title><main>${body}</main>`);

test('the audit waits for a dialog that opens during the analysis', async ({page}) => {
  await setBody(page, 'Settings');
  await page.evaluate(() => {
    const timer = setInterval(() => {
      if (!window.axe) return;
      clearInterval(timer);
      document.body.insertAdjacentHTML('beforeend', '<div aria-modal="true" aria-label="Delete?">');
      setTimeout(() => (document.body.lastChild.role = 'dialog'), 1000);
    });
  });
  expect(await listAxeViolations(page)).toEqual([]);
});

for (const isMutating of [false, true])
  test(`the audit reports a persistent violation (isMutating: ${isMutating})`, async ({page}) => {
    await setBody(page, '<p>0</p><button></button>');
    if (isMutating)
      await page.evaluate(() => setInterval(() => document.querySelector('p').textContent++, 5));
    expect(await listAxeViolations(page)).toEqual([expect.stringMatching(/^button-name: /)]);
  });
