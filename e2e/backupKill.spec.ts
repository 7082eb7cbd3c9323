import { App } from './support/app';
import {
  chooseFile,
  exportBackup,
  importBackup,
  longBackup,
  sampleBackup,
} from './support/backup';
import { expect, test } from './support/test';

/** Ends the page's process with no chance to finish, and opens the app anew. */
const killAndReopen = async ({ page }: App) => {
  const cdp = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  cdp.send('Page.crash').catch(() => undefined);
  await crashed;
  await page.close();

  const app = new App(await page.context().newPage());
  // The dead process may hold the file for a moment longer.
  await expect(async () => {
    await app.page.goto('/');
    await expect(app.heading('People')).toBeVisible({ timeout: 5000 });
  }).toPass();
  return app;
};

for (const percent of [20, 70])
  test(`an import that is killed at ${percent}% is whole or absent`, async ({
    app,
    page,
  }) => {
    const [before, incoming] = [longBackup(12_000), longBackup(40_000)];
    await app.onboard();
    await importBackup(app, before);
    await chooseFile(app, incoming);
    await app.tap('Replace my data');
    await page.waitForFunction(
      (least) =>
        Number(
          document.querySelector('[aria-label=Importing]')?.ariaValueNow
        ) >= least,
      percent
    );

    const { backup } = await exportBackup(await killAndReopen(app));
    const expected =
      backup.events.length > before.events.length ? incoming : before;
    expect(
      JSON.stringify(backup.events) === JSON.stringify(expected.events)
    ).toBe(true);
  });

test('a kill in a burst of logging loses no event that was confirmed', async ({
  app,
  page,
}) => {
  const backup = sampleBackup();
  backup.people = backup.people.map((person) => ({ ...person, maxLives: 10 }));
  Object.assign(backup, { events: [], tombstones: [] });
  await app.onboard();
  await importBackup(app, backup);

  // The lives on a card change only once the event is committed.
  const confirmed = await page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const all = (selector: string) => [
          ...document.querySelectorAll<HTMLElement>(selector),
        ];
        setInterval(() => {
          const fights = all('[aria-label$="of 10 lives"]').reduce(
            (sum, { ariaLabel }) =>
              sum + 2 * (10 - parseFloat(ariaLabel!.split(', ')[1])),
            0
          );
          if (fights >= 8) resolve(fights);
          for (const button of all('[aria-label^="Log a fight"]'))
            button.click();
        }, 20);
      })
  );

  const reopened = await killAndReopen(app);
  const { events } = (await exportBackup(reopened)).backup;
  expect(events.length).toBeGreaterThanOrEqual(confirmed);
  await reopened.tab('People');
  for (const { id, name } of backup.people) {
    const fights = events.filter(({ personId }) => personId === id).length;
    await expect(
      reopened.lives(`${name}, ${10 - fights / 2} of 10`)
    ).toBeVisible();
  }
});
