import {createSeedRecords} from '../../dev/seed/seedTestAccount.js';
import {expect, test} from './support/fixtures.js';

test('the profile shows progress, and mental entries are added, edited and deleted', async ({
  app,
  page,
}) => {
  await app.launchSignedIn({records: createSeedRecords(Date.now())});
  await app.openTab('Profile');
  // The half marathon was run in 94.5% of its prediction: 0.7 + 0.3 × 0.945 = 0.98.
  await expect(page.getByTestId('flat-factor')).toContainText('0.98Takes 2% off');
  await expect(page.getByTestId('race-progress')).toHaveText([
    /Ibex/,
    /Larch.*%.*realistic finish/,
    /Lakeside/,
  ]);
  await expect(page.getByTestId('ability-descending')).toContainText('slower than your other');
  await page.getByTestId('weekly-distance').getByRole('slider').click();
  await expect(page.getByTestId('weekly-gain')).toContainText('Week of');
  await expect(page.getByTestId(/^goal-/)).toHaveCount(15);
  await app.auditScreen('profile');
  await page.getByTestId('goal-fiveRaces').click();
  await expect(app.getSheet()).toContainText('3 of 5 finished');
  await app.auditScreen('goal-sheet');
  await app.pressButton('Close');

  await page.getByRole('button', {name: /Mental log/}).click();
  await expect(page.getByTestId('mental-trend')).toContainText('Ibex Mountain Marathon');
  await app.auditScreen('mental-log');
  await app.pressButton('Add entry');
  const chooseRating = (scale, rating) =>
    page.getByRole('radiogroup', {name: scale}).getByRole('radio', {name: rating}).click();
  await chooseRating('Mood', '4');
  await app.getField('Note').fill('x'.repeat(501));
  await app.pressButton('Save entry');
  await expect(app.getSheet().getByRole('alert')).toHaveText([
    'Choose a number from 1 to 5.',
    'Use at most 500 characters.',
  ]);
  const note = 'Proud of <b>that</b> last climb & $t(common.save)';
  await chooseRating('Confidence', '2');
  await app.getField('Note').fill(note);
  await page.getByRole('radio', {name: 'Ibex Mountain Marathon'}).click();
  await app.auditScreen('mental-entry');
  await app.pressButton('Save entry');
  const getEntry = routeName =>
    app.getScreen(routeName).getByTestId('mental-entry').filter({hasText: note});
  await expect(getEntry('MentalLog')).toContainText('Mood 4/5Confidence 2/5');

  await app.navigateTo('Analysis', {raceId: 'seed-last-race'});
  await expect(page.getByTestId('analysis-comparison')).toContainText('Larch Forest Trail');
  await app.auditScreen('analysis');
  await getEntry('Analysis').click();
  await chooseRating('Confidence', '5');
  await app.pressButton('Save entry');
  await expect(getEntry('Analysis')).toContainText('Confidence 5/5');

  await app.pressButton('Back');
  await getEntry('MentalLog').click();
  await app.pressButton('Delete entry');
  await app.pressButton('Delete');
  await expect(getEntry('MentalLog')).toBeHidden();
});
