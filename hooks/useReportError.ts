import { useServices } from './useServices';
import { type ToastKey, useToast } from './useToast';

/** Gives a function that tells the user of a failure, and logs its cause. */
export function useReportError() {
  const { logError } = useServices();
  const toast = useToast();
  return (action: string, message: ToastKey, error: unknown) => {
    logError(action, error);
    toast(message);
  };
}
