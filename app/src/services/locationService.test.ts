import { getApproximatePosition } from './locationService';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: () =>
    new Promise((resolve) => setTimeout(resolve, 30_000, { granted: true })),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 48.1, longitude: 11.6 } }),
}));

it("does not count the time spent on a phone's permission prompt towards the timeout", async () => {
  jest.useFakeTimers();

  const position = getApproximatePosition();
  await jest.runAllTimersAsync();

  expect(await position).toEqual({ lat: 48.1, lng: 11.6 });
});
