import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

import { createBugsnagReporter } from './bugsnagReporter';

// Redelivery polls the file system forever.
jest.mock('@bugsnag/delivery-expo/redelivery');

const PRIVATE_VALUES = ['ana@example.com', 'secret-token', '52.52437', 'Elm Street'];

it('does not start Bugsnag without a key', () => {
  createBugsnagReporter(undefined).reportError(new Error());

  expect(Bugsnag.isStarted()).toBe(false);
});

it("sends an error's class and stack, and no address, token, location or message text", async () => {
  const bodies: string[] = [];
  global.fetch = jest.fn(async (_url, { body }) => ({ ok: bodies.push(body) > 0 }));
  const reporter = createBugsnagReporter('0'.repeat(32));
  await new Promise((resolve) => setTimeout(resolve));

  Bugsnag.addMetadata('rejection', { value: PRIVATE_VALUES.join() });
  reporter.reportError(new TypeError(`${PRIVATE_VALUES.join('\n')}\n at Elm Street (gate:12:30)`));

  await waitFor(() => expect(bodies).toHaveLength(1), { timeout: 20_000 });
  const [event] = JSON.parse(bodies[0]).events;
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('bugsnagReporter.test.ts');
  expect(event.breadcrumbs).toEqual([]);
  for (const value of PRIVATE_VALUES) expect(bodies[0]).not.toContain(value);
});
