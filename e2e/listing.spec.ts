import { MAX_PHOTO_BYTES } from '@fairsies/contract';
import { failingSuggester } from '@fairsies/dev/server/fixedSuggester';
import { createTestMember } from '@fairsies/dev/testing/testMember';
import { readHeicFixture } from '@fairsies/server/modules/media/fixtures/testPhotos';
import sharp from 'sharp';

import { expectNoSeriousViolations } from './support/accessibility';
import { createNumberedItems, getButton } from './support/deck';
import { interceptConnection } from './support/interceptConnection';
import { choosePhoto, getField, openReview, postListing } from './support/listing';
import { expect, test } from './support/memberFixtures';
import { openTab } from './support/navigation';

function createImage(width: number, height: number, background = '#4477aaff') {
  return sharp({ create: { width, height, channels: 4, background } });
}

test('acceptance check 2: listing from one photo', async ({ ana, openApp }) => {
  const page = await openApp(ana);
  await openTab(page, 'My items');
  await expect(page.getByText('Nothing listed yet')).toBeVisible();
  await getButton(page, 'List an item').click();
  await expectNoSeriousViolations(page);

  await choosePhoto(page);
  await expect(getField(page, 'Title')).toHaveValue('Denim jacket');
  await expect(getField(page, 'Category')).toHaveValue('clothes');
  await expect(getField(page, 'Value')).toHaveValue('35');
  await expectNoSeriousViolations(page);
  await getButton(page, 'Post').dblclick();

  await expect(getButton(page, 'Denim jacket, Active, Value €35')).toBeVisible();
  await expectNoSeriousViolations(page);
  expect((await ana.api.listItems()).items).toMatchObject([
    {
      status: 'active',
      typeId: 'denim_jacket',
      aiTitle: 'Denim jacket',
      aiCategory: 'clothes',
      aiValue: 35,
    },
  ]);
  await getButton(page, 'List another').click();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
});

test('acceptance check 3: AI offline', async ({ ana, suggester, openApp }) => {
  suggester.setSuggester(failingSuggester);
  const page = await openApp(ana);
  await openTab(page, 'New listing');
  await choosePhoto(page);

  await expect(page.getByText("Couldn't read the photo — fill in the details.")).toBeVisible();
  for (const name of ['Title', 'Category', 'Value'] as const)
    await expect(getField(page, name)).toHaveValue('');
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText([
    'The title needs at least 3 characters',
    'Choose a category',
    'Enter a value',
  ]);

  await getField(page, 'Title').fill('Desk lamp');
  await getField(page, 'Category').selectOption('homeware');
  await getField(page, 'Value').fill('15');
  await postListing(page);
  await expect(getButton(page, 'Desk lamp, Active, Value €15')).toBeVisible();
});

test('Review follows chips and condition, and shows the fair range of the typed value', async ({
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 2, { value: 150 });
  const page = await openApp(ana);
  await openReview(page);

  await getButton(page, 'Backpack').click();
  await expect(getField(page, 'Title')).toHaveValue('Backpack');
  await expect(getField(page, 'Category')).toHaveValue('bags');
  await expect(getField(page, 'Value')).toHaveValue('20');
  await page.getByRole('radio', { name: 'Worn' }).click();
  await expect(getField(page, 'Value')).toHaveValue('12');

  await getField(page, 'Value').fill('80');
  await page.getByRole('radio', { name: 'Good' }).click();
  await expect(page.getByText('Matches items valued €40–160 · 2 nearby')).toBeVisible();
  await expect(page.getByText("That's well above our estimate of €20")).toBeVisible();
  await postListing(page);
  expect((await ana.api.listItems()).items).toMatchObject([{ value: 80, typeId: 'backpack' }]);
});

test('a draft survives a tab change, a restart, an offline Post and a lost response', async ({
  server,
  ana,
  openApp,
}) => {
  const page = await openApp(ana);
  const connection = await interceptConnection(page, server.url);
  await openReview(page);
  await getField(page, 'Description').fill('Size M 🧥');
  await openTab(page, 'Deck');
  await openTab(page, 'New listing');
  await expect(getField(page, 'Description')).toHaveValue('Size M 🧥');

  for (const state of ['offline', 'responsesLost'] as const) {
    connection.state = state;
    await page.reload();
    await openTab(page, 'New listing');
    await expect(page.getByRole('img', { name: 'Your photo' })).toHaveJSProperty(
      'naturalWidth',
      48,
    );
    await getButton(page, 'Post').click();
    await expect(page.getByText('Posting needs a connection. Your draft is saved.')).toBeVisible();
  }

  connection.state = 'online';
  await getField(page, 'Title').fill('Blue denim jacket');
  await postListing(page);
  expect((await ana.api.listItems()).items).toMatchObject([
    { title: 'Blue denim jacket', description: 'Size M 🧥' },
  ]);
});

test('a draft that starts offline uploads its photo at Post, after a restart', async ({
  server,
  ana,
  openApp,
}) => {
  const page = await openApp(ana);
  await openTab(page, 'New listing');
  const connection = await interceptConnection(page, server.url);
  connection.state = 'offline';
  await choosePhoto(page);
  await getField(page, 'Title').fill('Desk lamp');
  await getField(page, 'Category').selectOption('homeware');
  await getField(page, 'Value').fill('15');

  connection.state = 'online';
  await page.reload();
  await openTab(page, 'New listing');
  await postListing(page);

  expect((await ana.api.listItems()).items).toMatchObject([{ title: 'Desk lamp', photoWidth: 48 }]);
});

test('Discard asks first, and then removes the draft for good', async ({ ana, openApp }) => {
  const page = await openApp(ana);
  await openReview(page);

  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard listing').click();
  await page.reload();
  await openTab(page, 'New listing');

  await expect(getButton(page, 'Take a photo')).toBeVisible();
});

test('a typed value is read in the locale of the device', async ({ ana, openApp }) => {
  const page = await openApp(ana, { locale: 'de-DE' });
  await openReview(page);

  await getField(page, 'Value').fill('12,50');
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText('Use a whole number');
  await getField(page, 'Value').fill('1.500');
  await expect(page.getByText('Matches items valued 750–3.000 €')).toBeVisible();
  await postListing(page);

  expect((await ana.api.listItems()).items).toMatchObject([{ value: 1500 }]);
});

test('a value in rupiah is typed in thousands and shown in full', async ({ server, openApp }) => {
  const member = await createTestMember(server, { country: 'ID' });
  const page = await openApp(member, { locale: 'id-ID' });
  await openReview(page);

  await getField(page, 'Value').fill('150');
  await expect(page.getByText('000', { exact: true })).toBeVisible();
  await postListing(page);

  await expect(page.getByText('Value Rp 150.000')).toBeVisible();
  expect((await member.api.listItems()).items).toMatchObject([{ value: 150, currency: 'IDR' }]);
});

test('a bad file gets a message that names the cause, and keeps the draft', async ({
  server,
  ana,
  openApp,
}) => {
  const jpeg = await createImage(1600, 1200).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"/>';
  const cases = [
    { mimeType: 'image/jpeg', buffer: Buffer.alloc(0), expected: /empty/ },
    { mimeType: 'image/jpeg', buffer: jpeg.subarray(0, jpeg.length / 2), expected: /incomplete/ },
    { mimeType: 'image/svg+xml', buffer: Buffer.from(svg), expected: /SVG/ },
    { mimeType: 'text/plain', buffer: Buffer.from('hello'), expected: /isn't a photo/ },
    {
      mimeType: 'image/jpeg',
      buffer: Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1),
      expected: /20 MB/,
    },
    {
      mimeType: 'image/jpeg',
      buffer: await createImage(8100, 8000).jpeg().toBuffer(),
      expected: /64 megapixels/,
    },
  ];
  const page = await openApp(ana);
  await openReview(page);

  for (const { expected, ...file } of cases) {
    await choosePhoto(page, 'Choose another photo', { name: 'file', ...file });
    await expect(page.getByRole('alert')).toContainText(expected);
    await expect(getField(page, 'Title')).toHaveValue('Denim jacket');
  }

  await postListing(page);
  expect(await server.queryRows('select key from photos')).toHaveLength(1);
});

test('a photo is resized upright, and its transparent pixels do not turn black', async ({
  ana,
  openApp,
}) => {
  const files = [
    {
      mimeType: 'image/jpeg',
      buffer: await createImage(1600, 1200).jpeg().withMetadata({ orientation: 6 }).toBuffer(),
    },
    { mimeType: 'image/png', buffer: await createImage(1600, 400, '#00000000').png().toBuffer() },
    // Chromium cannot decode HEIC, so this file is uploaded unchanged.
    { mimeType: 'image/heic', buffer: await readHeicFixture() },
  ];
  const page = await openApp(ana);

  for (const file of files) {
    await openTab(page, 'New listing');
    await choosePhoto(page, 'Choose from library', { name: 'photo', ...file });
    await postListing(page);
  }

  const { items } = await ana.api.listItems();
  expect(items.map((item) => [item.photoWidth, item.photoHeight])).toEqual([
    [300, 200],
    [1280, 320],
    [960, 1280],
  ]);
  const transparentPhoto = await (await fetch(items[1]!.photoUrl)).arrayBuffer();
  expect((await sharp(transparentPhoto).stats()).channels[0]!.mean).toBeGreaterThan(250);
});
