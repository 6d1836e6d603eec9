import { DEMO_DRIVER, DEMO_PASSWORD } from '../../dev/demo/drivers';
import { expect, t, test } from '../support/fixtures';

test('the preview contacts no other host', async ({
  openPhone,
  previewUrl,
}) => {
  const phone = await openPhone(null);
  const hosts = new Set<string>();
  phone.page
    .context()
    .on('request', request => hosts.add(new URL(request.url()).host));
  phone.page.on('websocket', socket => hosts.add(new URL(socket.url()).host));

  await phone.page.reload();
  await phone.signIn(DEMO_DRIVER.email);
  await phone.openTab(t('common.tabs.map'));
  await expect(phone.getRow('Maple Court')).toBeVisible();
  await phone.searchHub('birch');
  await expect(phone.getRow('1012 Birch St')).toBeVisible();

  expect([...hosts]).toEqual([new URL(previewUrl).host]);
});

test('a drive played from the panel shows its alert in the panel', async ({
  page,
  previewUrl,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(previewUrl);
  const app = page.getByTitle('Phone').contentFrame();
  await page.getByLabel('Location permission').selectOption('background');
  await page.getByLabel('Notifications').selectOption('granted');
  await app
    .getByRole('textbox', { name: t('auth.email') })
    .fill(DEMO_DRIVER.email);
  await app
    .getByRole('textbox', { name: t('auth.passwordLabel') })
    .fill(DEMO_PASSWORD);
  await app
    .getByRole('button', { name: t('auth.signIn.submit'), exact: true })
    .click();
  await app.getByRole('button', { name: t('alert.banner.startLabel') }).click();

  await page.getByLabel('Drive').selectOption('To Maple Court');
  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('log')).toContainText('pound, 4, 8, 2, 1', {
    timeout: 45_000,
  });
});
