import { useMutation } from '@tanstack/react-query';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { describeFailure } from '@/services/api/describeFailure';

/** A change that the driver waits for. The boards are fetched again after it, and a failure comes worded. */
export function useServerAction<Result, Input = void>(
  act: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const { refreshBoards } = useServices();
  const { words } = useAppearance();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: act,
    onSuccess(result) {
      void refreshBoards();
      onDone?.(result);
    },
  });
  return { run: mutate, reset, isBusy: isPending, failure: error && describeFailure(error, words) };
}
