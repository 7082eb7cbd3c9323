import { axeViolations, layoutFaults } from './support/layout';
import { expect, test } from './support/test';

test('acceptance check 12: with contacts denied, nickname sync stays off and says why', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('Add person');
  await app.toggle('Write lives to nickname').tap();
  await expect(page.getByRole('alert')).toContainText('Contacts permission');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(app.toggle('Write lives to nickname')).not.toBeChecked();
});

for (const theme of ['Black and ivory', 'Arcade']) {
  test(`${theme}: the switches and their explanations are accessible`, async ({
    app,
    page,
  }) => {
    const expectAccessible = async () => {
      await expect(page.getByRole('alert')).toContainText('Contacts');
      await app.settle();
      expect(await axeViolations(page)).toEqual([]);
      expect(await layoutFaults(page)).toEqual([]);
    };
    await app.onboard({ theme });
    await app.tap('Add person', 'Link a contact');
    await expectAccessible();

    await app.tap('Close');
    await app.tab('Settings');
    await app.toggle('Voice and shortcuts').tap();
    await app.toggle('Nickname sync').tap();
    await expect(app.toggle('Nickname sync')).not.toBeChecked();
    await app.toggle('Nickname sync').tap();
    await expectAccessible();
    await expect(app.toggle('Nickname sync')).not.toBeChecked();
  });
}
