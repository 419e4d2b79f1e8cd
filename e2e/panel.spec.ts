import { seedTestLogins } from '@fairsies/dev/server/demo/testLogins';
import { fixedSuggester } from '@fairsies/dev/server/fixedSuggester';
import { createGateway } from '@fairsies/dev/server/gateway';

import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 960 } });

test('matches two test logins side by side, and shows inbox addresses as text', async ({
  server,
  suggester,
  page,
}) => {
  const gateway = await createGateway({
    server,
    suggester,
    build: { directory: process.env.WEB_EXPORT_DIRECTORY, isRunning: false },
    modelSuggester: {
      ...fixedSuggester,
      getStatus: () => ({ state: 'downloading', progress: 0.25 }),
    },
    community: { synchronize: async () => undefined, close: async () => undefined },
  });
  await seedTestLogins(server);
  server.inbox.messages.push({
    to: '<b>ana</b>@example.com',
    subject: '',
    code: '012345',
    receivedAt: new Date(),
  });

  try {
    await page.goto(await gateway.listen({ host: '127.0.0.1', port: 0 }));
    await expect(page.getByText('<b>ana</b>@example.com')).toBeVisible();
    await expect(page.getByText('Downloading the model: 25%')).toBeVisible();

    await page.getByLabel('Sign in as Ana on Phone 1').click();
    await page.getByLabel('Sign in as Ben on Phone 2').click();
    const phones = ['Phone 1', 'Phone 2'].map((title) => page.getByTitle(title).contentFrame());
    for (const phone of phones) {
      await expect(phone.getByTestId('top-card')).toBeVisible();
      await phone.getByRole('button', { name: 'Want', exact: true }).click();
    }

    for (const phone of phones)
      await expect(phone.getByRole('button', { name: 'Say hello' })).toBeVisible();
  } finally {
    await page.close();
    await gateway.close();
  }
});
