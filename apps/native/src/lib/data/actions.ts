import {
  MINUTE_MS,
  type ActionInput,
  type ActionName,
  type ActionResult,
  type PageInfo,
} from '@jabstep/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Backend } from '../backend/types';
import { useServices } from '../services';
import { showErrorToast } from '../toast';
import type { QueryFlags } from './queryClient';

type PagedActionName = {
  [Name in ActionName]: ActionResult<Name> extends PageInfo ? Name : never;
}[ActionName];

/** Reads through an action whenever the screen gains focus. A `null` input skips the read. */
export function useActionQuery<Name extends ActionName>(
  name: Name,
  input: ActionInput<Name> | null,
  flags: QueryFlags = {},
) {
  const { backend } = useServices();
  return useQuery<ActionResult<Name>>({
    queryKey: ['action', name, input],
    queryFn: input ? () => backend.callAction(name, input) : skipToken,
    subscribed: useIsFocused(),
    meta: flags,
  });
}

/** Like `useActionQuery`, but keeps the previous results while typing and stores nothing. */
export function useSearchQuery<Name extends ActionName>(
  name: Name,
  input: ActionInput<Name> | null,
) {
  const { backend } = useServices();
  return useQuery<ActionResult<Name>>({
    queryKey: ['action', name, input],
    queryFn: input ? () => backend.callAction(name, input) : skipToken,
    placeholderData: input ? keepPreviousData : undefined,
    gcTime: MINUTE_MS,
    meta: { isTransient: true, isSilent: true },
  });
}

export function usePagedAction<Name extends PagedActionName>(
  name: Name,
  input: ActionInput<Name> | null,
) {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: ['action', name, input, 'paged'],
    queryFn: input
      ? ({ pageParam }) => backend.callAction<Name>(name, { ...input, cursor: pageParam })
      : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as PageInfo).nextCursor,
    subscribed: useIsFocused(),
  });
}

/** Returns a function that calls a writing action and then refreshes whatever is on screen. */
export function useActionCaller(): Backend['callAction'] {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return async (name, input) => {
    const result = await backend.callAction(name, input);
    void queryClient.invalidateQueries({ queryKey: ['action'] });
    return result;
  };
}

/** A mutation whose failure shows a toast, with Retry unless the server refused. */
export function useTask<Input = void, Result = void>(
  runTask: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const mutation = useMutation<Result, Error, Input>({
    mutationFn: runTask,
    onSuccess: (result) => onSuccess?.(result),
    onError: (error, input): void => showErrorToast(error, () => mutation.mutate(input)),
  });
  return mutation;
}

export function useActionMutation<Name extends ActionName>(
  name: Name,
  onSuccess?: (result: ActionResult<Name>) => void,
) {
  const callAction = useActionCaller();
  return useTask((input: ActionInput<Name>) => callAction(name, input), onSuccess);
}
