import {expect} from '@playwright/test';

/** Presses `buttonName` and answers the file dialog with `textsByFileName`. */
export async function chooseFiles(app, buttonName, textsByFileName) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await chooser.setFiles(
    Object.entries(textsByFileName).map(([name, text]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    })),
  );
}

export async function fillFields(app, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await app.getField(label).fill(text);
}

/** Fills and saves the open race form, and returns the Race detail screen. */
export async function saveRaceForm(app, textsByLabel = {}) {
  await fillFields(app, textsByLabel);
  await app.pressButton('Save race');
  await expect(app.getScreen('RaceForm')).toBeHidden();
  return app.getScreen('RaceDetail');
}

/** Drags across `locator` between two shares of its width. */
export async function dragAcross(locator, fromShare, toShare) {
  await locator.hover({force: true});
  const {x, y, width, height} = await locator.boundingBox();
  const {mouse} = locator.page();
  await mouse.move(x + fromShare * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + toShare * width, y + height / 2, {steps: 10});
  await mouse.up();
}
