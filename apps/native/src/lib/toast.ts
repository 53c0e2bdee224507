import { describeError, getRefusal } from '@jabstep/shared';
import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** The in-app toast. The system toast, `device.showToast`, cannot hold a button. */
export const useToast = create<Toast | null>(() => null);

export function showActionToast(toast: Toast): void {
  useToast.setState(toast, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

export function showErrorToast(error: unknown, retry: () => void): void {
  showActionToast({
    message: describeError(error),
    isError: true,
    action: getRefusal(error) ? undefined : { label: 'Retry', onPress: retry },
  });
}
