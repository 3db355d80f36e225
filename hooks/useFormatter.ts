import { type Formatter, FORMATTERS } from '@/utils/formatter';
import { useLanguage } from './useLanguage';

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
