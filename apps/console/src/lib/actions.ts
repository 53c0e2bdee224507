import {
  serializeDates,
  type ActionInput,
  type ActionName,
  type ActionResult,
  type PageInfo,
} from '@jabstep/shared';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import { getFirebaseClients } from './firebase';

export async function callAction<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
): Promise<ActionResult<Name>> {
  const callApi = httpsCallable<unknown, ActionResult<Name>>(getFirebaseClients().functions, 'api');
  // Serializing drops `undefined` fields, which the SDK would send as `null`.
  return (await callApi(serializeDates<unknown>({ action, input }))).data;
}

export function useActionQuery<Name extends ActionName>(action: Name, input: ActionInput<Name>) {
  return useQuery({ queryKey: [action, input], queryFn: () => callAction(action, input) });
}

/** Reads an action whose result extends `PageInfo`. `data` holds the items of all loaded pages. */
export function usePagedAction<Name extends ActionName, Item>(
  action: Name,
  input: ActionInput<Name>,
  getItems: (page: ActionResult<Name>) => Item[],
) {
  return useInfiniteQuery({
    queryKey: [action, input],
    queryFn: ({ pageParam }) => callAction<Name>(action, { ...input, cursor: pageParam }),
    select: ({ pages }) => pages.flatMap(getItems),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as PageInfo).nextCursor,
  });
}
