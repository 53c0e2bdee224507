import { deriveId, type Player, type SignalKind } from '@jabstep/shared';
import { readDocument, readQuery } from '../platform/firestore';
import { runTransaction } from '../platform/transaction';
import { players } from '../players/store';
import { signalAccountData } from './accountData';
import { detectSignalKinds, findUnreviewedEvidence } from './detection';
import { firestoreSource } from './firestoreSource';
import { loadSignalInputs, type SignalInputs } from './inputs';
import { queryPlayerSignals, signals } from './store';

/** Opens a signal, or refreshes the evidence of the open one. */
async function raiseSignal(
  playerId: string,
  kind: SignalKind,
  inputs: SignalInputs,
  now: Date,
): Promise<void> {
  // At most one signal is open, so the newest two include the latest closed one.
  const newestSignals = await readQuery(
    queryPlayerSignals(playerId).where('kind', '==', kind).orderBy('createdAt', 'desc').limit(2),
  );
  const openSignal = newestSignals.find(({ status }) => status === 'open');
  const closedSignal = newestSignals.find(({ status }) => status === 'closed');
  const finding = findUnreviewedEvidence(kind, inputs, closedSignal?.resolvedAt ?? null);
  if (!finding) return;

  // Overlapping scans derive the same id, so they cannot open two signals.
  const reference = signals.doc(
    openSignal?.id ?? deriveId('signal', playerId, kind, closedSignal?.id ?? ''),
  );
  await runTransaction(async (transaction) => {
    const storedSignal = await transaction.get(reference);
    if (!storedSignal) {
      transaction.set(reference, {
        ...finding,
        playerId,
        kind,
        status: 'open',
        createdAt: now,
        resolvedAt: null,
      });
    } else if (storedSignal.status === 'open') {
      transaction.update(reference, finding);
    }
  });
}

export async function evaluatePlayer(player: Player, now: Date): Promise<void> {
  const inputs = await loadSignalInputs(firestoreSource, player, now);
  const kinds = detectSignalKinds(inputs);
  if (kinds.length === 0) return;
  for (const kind of kinds) await raiseSignal(player.id, kind, inputs, now);

  // Locking the player could delay a confirmation, so a concurrent deletion is checked afterwards.
  const currentPlayer = await readDocument(players.doc(player.id));
  if (currentPlayer?.status === 'deleted') await signalAccountData.deleteData(player.id, now);
}
