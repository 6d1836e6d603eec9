import { getSignInDeepLink } from '../../dev/preview/mail';
import { createEmail, expect, t, test } from '../support/fixtures';
import { waitForMailText } from '../support/queries';

test('the landing page of an e-mailed link signs the driver in', async ({
  backend,
  openPhone,
  page: landingPage,
}) => {
  const email = createEmail();
  const phone = await openPhone(null);
  await phone.requestSignInLink(email);
  await expect(phone.getText('Check your e-mail')).toBeVisible();

  const mailText = await waitForMailText(backend, email);
  const appRequest = landingPage.waitForRequest(/^gatecue:/);
  await landingPage.goto(mailText.match(/http\S+/)![0], {
    waitUntil: 'commit',
  });
  await phone.openLink((await appRequest).url());

  await expect(phone.getText(t('address.list.emptyTitle'))).toBeVisible();
});

test('a used link signs nobody in', async ({ backend, openPhone }) => {
  const email = createEmail();
  const firstPhone = await openPhone(null);
  const secondPhone = await openPhone(null);
  await firstPhone.requestSignInLink(email);
  const deepLink = getSignInDeepLink(await waitForMailText(backend, email));
  await firstPhone.openLink(deepLink);
  await expect(firstPhone.getText(t('address.list.title'))).toBeVisible();

  await secondPhone.openLink(deepLink);

  await expect(secondPhone.getText(t('auth.link.invalid.title'))).toBeVisible();
});
