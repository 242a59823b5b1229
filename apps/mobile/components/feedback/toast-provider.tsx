import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Tone } from '@/constants';
import { useRequiredContext } from '@/lib/use-required-context';

import { playSuccessHaptic } from '../base/haptics';
import { ThemeProvider } from '../base/theme-provider';
import type { Action } from '../buttons/button';
import { Toast } from './toast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface ToastOptions {
  message: string;
  /** Defaults to `success`, which also plays the success haptic. */
  tone?: Tone;
  action?: Action;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time above its children, dark in both schemes to stand out from cards. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastOptions & { tone: Tone }) | null>(null);

  const showToast = useCallback<ShowToast>(({ tone = 'success', ...options }) => {
    if (tone === 'success') playSuccessHaptic();
    setToast({ tone, ...options });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <ThemeProvider preference="dark">
          <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

/** Returns `showToast`. An open sheet covers toasts, so show its errors in a `Banner`. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
