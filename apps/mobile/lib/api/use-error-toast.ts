import { useToast } from '@/components';
import { useErrorMessage } from './error-messages';

/** Returns a function that shows a failure as a toast, for controls without room for a message. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });
}
