import * as Linking from 'expo-linking';
import { AppError } from '../appError';
import type { LinkOpener } from './types';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (cause) {
      throw new AppError('no_handler_app', { cause });
    }
  },
};
