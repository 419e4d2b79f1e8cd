import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

it("consumes Android's back button only while it has a handler", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  const { rerender } = renderHook(useHardwareBack, { initialProps: onBack });
  const [, pressBack] = addListener.mock.lastCall;

  expect(pressBack()).toBe(true);
  rerender(undefined);
  expect(pressBack()).toBe(false);
  expect(onBack).toHaveBeenCalledTimes(1);
});
