import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { fireEvent, screen } from 'expo-router/testing-library';
import { pressControl, renderRoute } from '@/__tests__/support/screens';
import { createTestApp } from '@/__tests__/support/testApp';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

it('opens the Android dialog once, although its callbacks change', () => {
  const renderPicker = () => (
    <AndroidDateTimePicker mode="date" value={new Date()} onConfirm={jest.fn()} />
  );

  render(renderPicker()).rerender(renderPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms the date of the iOS spinner', async () => {
  await renderRoute('/agenda', { ...(await createTestApp()), DateTimePicker: IosDateTimePicker });
  await pressControl(/elegir fecha/);

  fireEvent(screen.getByTestId('dateTimePicker.spinner'), 'valueChange', {}, new Date(2027, 2, 1));
  await pressControl('Aceptar');

  expect(screen.getByText('Marzo 2027')).toBeOnTheScreen();
});
