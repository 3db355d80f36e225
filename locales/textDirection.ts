import type { Language } from '@/domain/records/fields';

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'he' ? 'rtl' : 'ltr';
}
