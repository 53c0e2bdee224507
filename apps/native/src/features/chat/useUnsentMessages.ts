import { describeError } from '@jabstep/shared';
import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '../../lib/services';

export interface UnsentMessage {
  clientId: string;
  text: string;
  errorMessage?: string;
}

/** Keeps a message on the phone from the tap on Send until the server has it. Retry is manual. */
export function useUnsentMessages(groupId: string) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['unsentMessages', groupId];
  const { data: unsentMessages = [] } = useQuery<UnsentMessage[]>({ queryKey, queryFn: skipToken });

  function storeMessage(message: UnsentMessage) {
    queryClient.setQueryData<UnsentMessage[]>(queryKey, (stored = []) =>
      stored.some(({ clientId }) => clientId === message.clientId)
        ? stored.map((other) => (other.clientId === message.clientId ? message : other))
        : [...stored, message],
    );
  }

  function discardMessage(message: UnsentMessage) {
    queryClient.setQueryData<UnsentMessage[]>(queryKey, (stored = []) =>
      stored.filter(({ clientId }) => clientId !== message.clientId),
    );
  }

  const { mutate: sendMessage } = useMutation({
    mutationKey: queryKey,
    // A shared scope sends the messages one at a time, in order.
    scope: { id: groupId },
    mutationFn: ({ clientId, text }: UnsentMessage) =>
      backend.callAction('sendMessage', { groupId, clientId, text }),
    onMutate: storeMessage,
    onSuccess: (_result, message) => discardMessage(message),
    onError: (error, message) => storeMessage({ ...message, errorMessage: describeError(error) }),
  });
  const sendingClientIds = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => (state.variables as UnsentMessage).clientId,
  });

  return { unsentMessages, sendingClientIds, sendMessage, discardMessage };
}
