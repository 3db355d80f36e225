import { Platform } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { PellRichTextEditor } from './PellRichTextEditor';

export const nativeComponents: Pick<AppServices, 'DateTimePicker' | 'RichTextEditor'> = {
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  RichTextEditor: PellRichTextEditor,
};
