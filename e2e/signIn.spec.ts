import { createTestPhoto, signInTestMember } from '@fairsies/dev/testing/testMember';
import { importCities } from '@fairsies/server/modules/cities/cityService';
import type { Page } from '@playwright/test';

import { expectNoSeriousViolations } from './support/accessibility';
import { getButton } from './support/deck';
import { expect, test } from './support/memberFixtures';
import { getTab, openTab, tapSignOut } from './support/navigation';
import { getCodeField, requestCode, signInByEmail, submitDisplayName } from './support/signIn';

async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('signs up with an untidy address and a pasted code, and picks a city when location is denied', async ({
  server,
  openApp,
}) => {
  const cityImport = importCities(server.context);
  const page = await openApp(undefined, { permissions: [] });
  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  await expectNoSeriousViolations(page);

  await requestCode(page, ' Ana@Example.com ');
  await expect(page.getByText('We sent a code to ana@example.com')).toBeVisible();
  await expectNoSeriousViolations(page);
  const code = server.inbox.getLatestCode('ana@example.com');
  await getCodeField(page).fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await submitDisplayName(page, ' A ');
  await expect(page.getByText('Your name needs at least 2 characters')).toBeVisible();
  await expectNoSeriousViolations(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createTestPhoto() });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await submitDisplayName(page, ' Ana ');

  await getButton(page, 'Save profile').click();
  await expect(page.getByText('Use your location or choose a city')).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, 'Use my location').click();
  await cityImport;
  await page.getByLabel('City or town').fill('munchen');
  const cityButton = page.getByRole('button', { name: /^(München|Munich),/ });
  await expect(cityButton).toBeVisible();
  await expectNoSeriousViolations(page);
  await cityButton.click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await getButton(page, 'Save profile').click();
  await getButton(page, 'Not now').click();

  await expect(getTab(page, 'Deck')).toBeVisible();
  const { api } = await signInTestMember(server, 'ana@example.com');
  expect(await api.getMe()).toMatchObject({
    displayName: 'Ana',
    avatarUrl: expect.stringContaining('/media/'),
    country: 'DE',
    currency: 'EUR',
    lat: expect.closeTo(48.14, 1),
    radiusKm: 50,
  });
});

test('offers the city picker when the location request never resolves', async ({
  server,
  openApp,
}) => {
  const member = await signInTestMember(server, 'ana@example.com');
  const page = await openApp(member, { permissions: ['geolocation'] });
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => undefined));
  await submitDisplayName(page, 'Ana');

  await getButton(page, 'Use my location').click();

  await expect(
    page.getByText("We couldn't get your location. Choose your city instead."),
  ).toBeVisible();
});

test('shows sign-in errors inline, and recovers from each', async ({ server, ana, openApp }) => {
  const page = await openApp();
  await requestCode(page, 'ana@example');
  await expect(page.getByText('Enter an e-mail address like ana@example.com')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByLabel('E-mail address').fill(ana.email);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await expectNoSeriousViolations(page);
  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();

  await expect(getCodeField(page)).toBeVisible();
  const firstCode = server.inbox.getLatestCode(ana.email);
  await getCodeField(page).fill(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await server.queryRows("update sign_in_codes set expires_at = now() - interval '1 minute'");
  await getCodeField(page).fill(firstCode);
  await expect(page.getByRole('alert')).toContainText('expired');

  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await getCodeField(page).fill(server.inbox.getLatestCode(ana.email));
  await expect(getTab(page, 'Deck')).toBeVisible();
});

test('adds a passkey after the first sign-in, and signs in with it without an address', async ({
  server,
  openApp,
}) => {
  const page = await openApp(undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: 40.71, longitude: -74 },
  });
  await addVirtualAuthenticator(page);
  await signInByEmail(page, server, 'ana@example.com');
  await submitDisplayName(page, 'Ana');
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Location: Your current area')).toBeVisible();
  await getButton(page, 'Save profile').click();
  await getButton(page, 'Add a passkey').click();
  await tapSignOut(page);

  await getButton(page, 'Sign in with a passkey').click();

  await openTab(page, 'Settings');
  await expect(page.getByText('Signed in as ana@example.com')).toBeVisible();
});

test('adds a passkey in Settings', async ({ ana, openApp }) => {
  const page = await openApp(ana);
  await addVirtualAuthenticator(page);
  await openTab(page, 'Settings');

  await getButton(page, 'Add a passkey').click();

  await expect(getButton(page, 'Add another passkey')).toBeVisible();
  expect((await ana.api.getMe()).hasPasskey).toBe(true);
});
