import {expect, test} from 'vitest';
import {html} from '../../app/src/exports/crewSheet/html.js';

test('the html tag escapes text in elements and attributes, and keeps nested markup', () => {
  const name = `"<b>A & B's</b>`;
  const escaped = '&quot;&lt;b&gt;A &amp; B&#39;s&lt;/b&gt;';
  const children = [html`<i>${name}</i>`, null, false, 0];
  expect(html`<p title="${name}">${children}</p>`.text).toBe(
    `<p title="${escaped}"><i>${escaped}</i>0</p>`,
  );
});
