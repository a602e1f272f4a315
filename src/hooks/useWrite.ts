import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { rescheduleNotifications } from '@/services/rescheduleNotifications';
import { runWrite, type WriteOperation } from '@/services/runWrite';

export type Mutation<Input, Result = void> = (input: Input) => Promise<Result>;

/** For a service that opens its own transaction. After it commits, runs the shared refresh step. */
export function useServiceMutation<Input, Result>(
  service: (dependencies: ServiceDependencies, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => service(dependencies, input),
    // Nothing here is awaited, so a failed refresh is never reported as a failed save.
    onSuccess: () => {
      // An unused query would hand its stale result to the next form as default values.
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.invalidateQueries();
      void rescheduleNotifications(dependencies);
    },
  }).mutateAsync;
}

/** Runs `operation` in one transaction. */
export function useWrite<Input, Result>(
  operation: WriteOperation<Input, Result>,
): Mutation<Input, Result> {
  return useServiceMutation((dependencies, input: Input) =>
    runWrite(dependencies, operation, input),
  );
}
