import type { Endpoint, InputOf, OutputOf } from '@expat/contract/core/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useErrorText } from '../../i18n/errors';
import { toast } from '../../ui/feedback/toast';
import { useServices } from '../services';

interface ActionOptions<E extends Endpoint> {
  /** The reads that the action changes. */
  refreshes?: Endpoint[];
  /** Shows the outcome before the server answers. Returns how to take it back. */
  optimistic?: (input: InputOf<E>) => () => void;
  onSuccess?: (output: OutputOf<E>, input: InputOf<E>) => void;
  /** Replaces the toast that a failure otherwise shows. */
  onError?: (error: Error, input: InputOf<E>) => void;
}

export interface Action<E extends Endpoint> {
  run: (input: InputOf<E>) => void;
  isRunning: boolean;
}

/** A write that happens now or not at all. */
export function useAction<E extends Endpoint>(endpoint: E, options: ActionOptions<E> = {}): Action<E> {
  const { api, cache } = useServices();
  const errorText = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: InputOf<E>) => api.call(endpoint, input),
    onMutate: (input) => ({ undo: options.optimistic?.(input) }),
    onSuccess(output, input) {
      cache.refresh(...(options.refreshes ?? []));
      options.onSuccess?.(output, input);
    },
    onError(error, input, started) {
      started?.undo?.();
      if (options.onError) options.onError(error, input);
      else toast.error(errorText(error));
    },
  });
  return { run: mutate, isRunning: isPending };
}
