import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

let closeAndroidDialog: (result: object) => void;
export const openAndroidDialog = jest.fn(
  () => new Promise((resolve) => (closeAndroidDialog = resolve)),
);
NativeDatePicker.open.mockImplementation(openAndroidDialog);
NativeTimePicker.open.mockImplementation(openAndroidDialog);

const androidPicker = {
  getOptions: () => openAndroidDialog.mock.lastCall[0],
  pick: (date: Date) =>
    act(async () =>
      closeAndroidDialog({ action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 0 }),
    ),
  cancel: () => act(async () => closeAndroidDialog({ action: 'dismissedAction' })),
};

const getIosWheels = () => screen.UNSAFE_getByType('RNDateTimePicker');
const iosPicker = {
  getOptions: () => ({ ...getIosWheels().props, value: getIosWheels().props.date }),
  async pick(date: Date) {
    await fireEventAsync(getIosWheels(), 'change', { nativeEvent: { timestamp: date.getTime() } });
    await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  },
  cancel: () => fireEventAsync.press(screen.getByRole('button', { name: 'Close' })),
};

/** Acts as the operating system's side of the open date or time picker. */
export const nativePicker = Platform.OS === 'android' ? androidPicker : iosPicker;
