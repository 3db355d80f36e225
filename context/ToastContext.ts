import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  /** Leave out for a confirmation, which is shown briefly. */
  tone?: 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
