import { create, get } from 'react-native-passkeys';

import { devicePasskeys } from './devicePasskeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

it.each([
  [
    'iOS',
    { code: 'ERR_USER_CANCELLED', message: 'Der Vorgang konnte nicht abgeschlossen werden.' },
  ],
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
])('resolves to null when the prompt is dismissed on %s', async (_platform, error) => {
  jest.mocked(create).mockRejectedValue(error);
  jest.mocked(get).mockRejectedValue(error);

  expect(await devicePasskeys.createCredential(OPTIONS)).toBeNull();
  expect(await devicePasskeys.getCredential(OPTIONS)).toBeNull();
});

it('rejects when the device has no passkey', async () => {
  jest.mocked(get).mockRejectedValue(new Error('NoCredentials'));

  await expect(devicePasskeys.getCredential(OPTIONS)).rejects.toThrow('NoCredentials');
});
