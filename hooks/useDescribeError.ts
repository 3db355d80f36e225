import { useTranslation } from 'react-i18next';
import { isAppError } from '@/services/appError';

/** Returns a function that translates any thrown value or query error into a user message. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`errors.${isAppError(error) ? error.code : 'internal'}`);
}
