import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export interface FieldLayoutProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error, or else its hint, below. */
export function FieldLayout({
  label,
  hint,
  error,
  children,
}: FieldLayoutProps & { children?: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" variant="detail" color="errorText">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="detail">{hint}</AppText> : null}
    </Column>
  );
}
