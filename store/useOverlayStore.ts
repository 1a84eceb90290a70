import { create } from 'zustand';

import { getErrorMessage } from '@/services/api/errors';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Confirmation extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

interface OverlayState {
  toast: ToastOptions | null;
  confirmation: Confirmation | null;
  /** The mounted OverlayHost components, with the topmost last. */
  hostIds: string[];
  /** 0 while no sidebar shows. */
  sidebarWidth: number;
}

export const useOverlayStore = create<OverlayState>()(() => ({
  toast: null,
  confirmation: null,
  hostIds: [],
  sidebarWidth: 0,
}));

export function showToast(toast: ToastOptions): void {
  useOverlayStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Hides the toast and cancels the confirmation. */
export function dismissOverlays(): void {
  hideToast();
  useOverlayStore.getState().confirmation?.onAnswer(false);
}

/** Opens a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    function handleAnswer(isConfirmed: boolean): void {
      useOverlayStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    useOverlayStore.setState({ confirmation: { ...options, onAnswer: handleAnswer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
