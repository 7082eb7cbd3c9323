import { App } from './support/app';
import { controlStorage } from './support/storageFaults';
import { expect, test } from './support/test';

const SAVE_FAILED = "Couldn't save, try again";

test('case 1: a failed first read shows an error and a way to help, never an empty app', async ({
  app,
  page,
}) => {
  const storage = await controlStorage(page);
  await app.startWith('Sam');
  await storage.failReads(true);
  await page.reload();
  await expect(app.button('Try again')).toBeVisible();
  await expect(app.text('Add your first person')).toHaveCount(0);
  await app.tap('Safety help');
  await expect(app.button(/^Call 911/)).toBeVisible();
  await app.tap('Close');

  await storage.failReads(false);
  await app.tap('Try again');
  await expect(app.lives('Sam, 5 of 5')).toBeVisible();
});

test('case 2: a failed save keeps the note, and a retry makes one event', async ({
  app,
  page,
}) => {
  const storage = await controlStorage(page);
  await app.startWith('Sam');
  await storage.failWrites(true);
  await app.swipeDown();
  await app.field('Note').fill('About the rent');
  await app.tap('Fight −½');
  await expect(app.text(SAVE_FAILED)).toBeVisible();
  await expect(app.field('Note')).toHaveValue('About the rent');
  await expect(
    page.getByTestId('lives-stage').getByLabel('Sam, 5 of 5 lives')
  ).toBeVisible();

  await storage.failWrites(false);
  await app.tap('Fight −½');
  await expect(app.lives('Sam, 4.5 of 5')).toBeVisible();
  await expect(app.rows()).toHaveText([/About the rent/]);
});

test('a failed save keeps a form as it was', async ({ app, page }) => {
  const storage = await controlStorage(page);
  await app.onboard();
  await storage.failWrites(true);
  await app.tap('Add person');
  await app.field('Name').fill('Sam');
  await app.tap('Save');
  await expect(app.text(SAVE_FAILED)).toBeVisible();
  await storage.failWrites(false);
  await app.tap('Save');
  await expect(app.lives('Sam, 5 of 5')).toBeVisible();
});

test('case 5: a second press before the save returns makes no second event', async ({
  app,
}) => {
  const pressTwice = async (name: string) => {
    await expect(app.button(name)).toBeEnabled();
    await app
      .button(name)
      .evaluate((button: HTMLElement) => [button.click(), button.click()]);
  };
  await app.onboard();
  await app.addPerson('Sam', 3);
  await pressTwice('Log a fight with Sam');
  await app.tap('Open Sam', 'Fight');
  await pressTwice('Fight −1');
  await expect(app.lives('Sam, 1.5 of 3')).toBeVisible();
  await app.loseLives(2);
  await pressTwice('One last chance');
  await expect(app.lives('Sam, 1 of 3')).toBeVisible();
  await expect(app.rows()).toHaveCount(5);
});

test("Game Over's buttons are disabled when they appear", async ({
  app,
  page,
}) => {
  await app.startWith('Sam', 3);
  await app.loseLives(2);
  const firstSeen = page.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver(() => {
          const button = document.querySelector(
            '[aria-label="One last chance"]'
          );
          if (button) resolve(button.getAttribute('aria-disabled'));
        }).observe(document.body, { childList: true, subtree: true })
      )
  );
  await app.loseLives(1);
  expect(await firstSeen).toBe('true');
});

test('case 6: a database from a newer release asks for an update', async ({
  app,
  page,
}) => {
  const storage = await controlStorage(page);
  await app.startWith('Sam');
  await storage.runSql('PRAGMA user_version = 999');
  await app.fight('1');
  await page.reload();
  await expect(app.heading('Update the app')).toBeVisible();
});

test('a second tab says so, and works once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.startWith('Sam');
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('Lives is open in another tab')).toBeVisible();
  await page.close();
  await second.settle();
  await second.tap('Reload');
  await expect(second.lives('Sam, 5 of 5')).toBeVisible();
});
