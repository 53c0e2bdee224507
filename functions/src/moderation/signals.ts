import type { Handler } from '../api/context';
import { Refusal } from '../platform/refusal';
import { runTransaction } from '../platform/transaction';
import { signals } from '../signals/store';
import { recordDecision } from './store';

export const closeSignal: Handler<'closeSignal'> = ({ signalId, note }, context) =>
  runTransaction(async (transaction) => {
    const signal = await transaction.get(signals.doc(signalId));
    if (!signal) throw new Refusal('case_not_found');
    if (signal.status !== 'open') throw new Refusal('case_closed');
    const playerIds = [signal.playerId, ...signal.relatedPlayerIds];
    recordDecision(
      transaction,
      { action: 'signal_closed', subjectId: signalId, playerIds, note },
      context,
    );
    transaction.update(signals.doc(signalId), { status: 'closed', resolvedAt: context.now });
  });
