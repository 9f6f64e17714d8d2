import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/RuntimeContext';
import { showToast } from '../context/toast';
import { recordUnexpectedError } from '../services/failureCode';
import { useErrorMessage } from './useErrorMessage';

export interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the error toast, for a form that shows `message` beside a field. */
  onError?: (message: string, error: unknown) => void;
}

/** Wraps a write or a request that the user starts, so that its failure is always shown. */
export function useAction<Input = void, Result = unknown>(
  performAction: (input: Input) => Promise<Result>,
  { onSuccess, onError }: ActionOptions<Input, Result> = {},
) {
  const { crashReporter } = usePlatform();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: (input: Input) => performAction(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError(error) {
      recordUnexpectedError(crashReporter, error);
      if (onError) {
        onError(getErrorMessage(error), error);
      } else {
        showToast({ type: 'error', message: getErrorMessage(error) });
      }
    },
  });
}
