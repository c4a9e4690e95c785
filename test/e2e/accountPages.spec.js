import {createUser} from '../../dev/seed/createUser.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';

test('the privacy page names the operator and leads to a deletion without the app', async ({
  backend,
  page,
}) => {
  const user = await createUser(backend.context);
  const countUsers = async () =>
    (await backend.context.pool.query('SELECT FROM users WHERE id = $1', [user.id])).rowCount;
  const pressButton = name => page.getByRole('button', {name}).click();
  const heading = page.getByRole('heading', {level: 1});

  await page.goto(`${backend.appUrl}/privacy`);
  await expect(page.getByRole('main')).toContainText('run by the owner of 127.0.0.1');
  const operator = {
    name: '<b>Name</b> & Co',
    email: 'privacy@ridgepace.test',
    backupRetentionDays: 30,
  };
  await page.route('**/api/operator', route => route.fulfill({json: operator}));
  await page.reload();
  await expect(page.getByRole('main')).toContainText('run by <b>Name</b> & Co');
  await expect(page.getByRole('main')).toContainText('deleted data for up to 30 days');
  await expect(page.getByRole('link', {name: operator.email})).toHaveAttribute(
    'href',
    `mailto:${operator.email}`,
  );
  await auditScreen(page, 'web-privacy');

  await page.getByRole('link', {name: 'Delete account'}).click();
  await pressButton('Email me a link');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await page.getByLabel('Email').fill(user.email);
  await pressButton('Email me a link');
  await expect(heading).toHaveText('Check your inbox');

  await page.goto((await backend.mail.takeMessage(user.email)).url);
  await expect(heading).toHaveText('Delete your account?');
  await expect(page.getByText(`This deletes the account of ${user.email}.`)).toBeVisible();
  await auditScreen(page, 'web-delete-confirm');
  expect(await countUsers()).toBe(1);
  await pressButton('Delete everything');
  await expect(heading).toHaveText('Your account was deleted');
  expect(await countUsers()).toBe(0);

  await page.reload();
  await expect(heading).toHaveText('This link no longer works');
});
