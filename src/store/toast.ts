import { create } from 'zustand';
import { failureOf } from '@/services/failure';

export interface Toast {
  message: string;
  /** A figure set off from the message, such as "+95 XP". */
  figure?: string;
  action?: { label: string; onPress(): void };
  tone?: 'plain' | 'problem';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast) => useToast.setState({ toast });
export const hideToast = () => useToast.setState({ toast: null });
export const showFailure = (error: unknown) =>
  showToast({ message: failureOf(error).message, tone: 'problem' });
