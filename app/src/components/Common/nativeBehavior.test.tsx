import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import ErrorBoundary from './ErrorBoundary';
import PickerField from './PickerField';
import Sheet from './Sheet';
import Text from './Text';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Jest resolves modules for iOS, where the picker's Android component cannot render.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));
jest.mock('./Icon', () => () => null);

function renderCountryPicker() {
  const onChange = jest.fn();
  render(
    <PickerField
      label="Country"
      placeholder="Choose"
      value={null}
      options={[{ value: 'DE', label: 'Germany' }]}
      onChange={onChange}
    />,
  );
  return onChange;
}

it('opens the picker wheel in a sheet on iOS, and ignores its placeholder row', () => {
  const onChange = renderCountryPicker();
  expect(screen.UNSAFE_queryByType(Picker)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Country: Choose' }));
  for (const value of ['', 'DE']) fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);

  expect(onChange.mock.calls).toEqual([['DE']]);
});

it("covers the field with the platform's picker on Android", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  renderCountryPicker();

  expect(screen.UNSAFE_getByType(Picker).props.prompt).toBe('Country');
  expect(screen.queryByRole('button')).toBeNull();
  platform.restore();
});

it("closes a sheet with Android's back button", () => {
  const onClose = jest.fn();
  render(
    <Sheet isVisible title="Report" onClose={onClose}>
      <Text>Reasons</Text>
    </Sheet>,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('reports a rendering error, and offers a way back', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Rendering failed');
  const Content = jest.fn((): React.ReactNode => {
    throw error;
  });
  const onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );

  Content.mockImplementation(() => <Text>Deck</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Back to Fairsies' }));

  expect(onError).toHaveBeenCalledWith(error);
  expect(screen.getByText('Deck')).toBeOnTheScreen();
  consoleError.mockRestore();
});
