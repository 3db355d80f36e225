import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { nativeComponents } from '@/components/native/nativeComponents';
import { nativePicker, openAndroidDialog } from './support/nativePicker';
import { renderWithTheme } from './support/renderWithTheme';

const { DateTimePicker } = nativeComponents;
const props = {
  mode: 'date',
  title: 'Date',
  value: '2026-06-10',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

test('a date picked just after local midnight keeps its calendar day', async () => {
  await renderWithTheme(<DateTimePicker {...props} />);
  await nativePicker.pick(new Date(2026, 5, 1, 0, 5));
  expect(props.onConfirm).toHaveBeenCalledWith('2026-06-01');
});

test('a picked time is confirmed on the 24-hour clock', async () => {
  await renderWithTheme(<DateTimePicker {...props} mode="time" value="09:00" />);
  await nativePicker.pick(new Date(2024, 0, 15, 22, 5));
  expect(props.onConfirm).toHaveBeenCalledWith('22:05');
});

test('the time picker opens on its value', async () => {
  await renderWithTheme(<DateTimePicker {...props} mode="time" value="02:30" />);
  expect(new Date(nativePicker.getOptions().value).toTimeString()).toMatch(/^02:30/);
});

test('the bounds include the whole of their days', async () => {
  await renderWithTheme(
    <DateTimePicker {...props} minimumDate="2026-06-01" maximumDate="2026-06-30" />,
  );
  expect(nativePicker.getOptions()).toMatchObject({
    minimumDate: new Date(2026, 5, 1).getTime(),
    maximumDate: new Date(2026, 6, 1).getTime() - 1,
  });
});

test('a value beyond a bound opens on that bound', async () => {
  await renderWithTheme(<DateTimePicker {...props} maximumDate="2026-06-03" />);
  expect(nativePicker.getOptions().value).toBe(new Date(2026, 5, 3, 12).getTime());
});

test('reversed bounds are not passed to the native picker', async () => {
  await renderWithTheme(
    <DateTimePicker {...props} minimumDate="2026-07-01" maximumDate="2026-06-01" />,
  );
  const { minimumDate, maximumDate } = nativePicker.getOptions();
  expect([minimumDate, maximumDate]).toEqual([undefined, undefined]);
});

test('cancelling confirms nothing', async () => {
  await renderWithTheme(<DateTimePicker {...props} />);
  await nativePicker.cancel();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a new callback does not reopen the dialog', async () => {
    await renderWithTheme(<DateTimePicker {...props} />);
    await screen.rerenderAsync(<DateTimePicker {...props} onConfirm={() => {}} />);
    expect(openAndroidDialog).toHaveBeenCalledTimes(1);
  });
}
