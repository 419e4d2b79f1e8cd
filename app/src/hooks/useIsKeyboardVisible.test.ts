import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

it.each([
  ['ios', 'keyboardWillShow', 'keyboardWillHide'],
  ['android', 'keyboardDidShow', 'keyboardDidHide'],
])('follows the keyboard events of %s', (platform, showEvent, hideEvent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { result } = renderHook(useIsKeyboardVisible);

  act(() => DeviceEventEmitter.emit(showEvent, {}));
  expect(result.current).toBe(true);
  act(() => DeviceEventEmitter.emit(hideEvent, {}));
  expect(result.current).toBe(false);
});
