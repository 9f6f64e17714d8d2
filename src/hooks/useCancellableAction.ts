import { useEffect, useRef } from 'react';
import { useAction } from './useAction';

interface CancellableActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  onError?: (message: string, error: unknown) => void;
}

/** Like `useAction`, for a request whose outcome is ignored after Cancel or after unmounting. */
export function useCancellableAction<Input, Result>(
  performAction: (input: Input, signal: AbortSignal) => Promise<Result>,
  { onSuccess, onError }: CancellableActionOptions<Result> = {},
) {
  const controllerRef = useRef<AbortController | null>(null);

  async function performUnlessCancelled(input: Input): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const result = await performAction(input, controller.signal);
      if (!controller.signal.aborted) {
        onSuccess?.(result);
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        controller.abort();
        throw error;
      }
    }
  }

  const action = useAction(performUnlessCancelled, { onError });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    /** The input of the request in progress. */
    pendingInput: action.isPending ? action.variables : undefined,
    startAction: (input: Input) => action.mutate(input),
    cancelAction() {
      controllerRef.current?.abort();
      action.reset();
    },
  };
}
