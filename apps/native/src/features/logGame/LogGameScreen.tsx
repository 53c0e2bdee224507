import { logGameSchema, REFUSAL_MESSAGES, type BadgeKey } from '@jabstep/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useActionQuery } from '../../lib/data/actions';
import { usePlayerCard } from '../../lib/data/names';
import { formatScore } from '../../lib/format';
import { useDiscardGuard, useForm } from '../../lib/forms';
import { playSuccessHaptic } from '../../lib/haptics';
import { useReturnHome, type NamedPlayer, type ScreenProps } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { IconButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Column } from '../../ui/Layout';
import { ToggleRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { CourtField } from '../courts/CourtField';
import { EndorsementRow } from '../games/EndorsementPicker';
import { StakesFrame, StakesPanel } from '../games/StakesPanel';
import { useGameQueue } from '../queue/GameQueueProvider';
import { HoldNotice } from './HoldNotice';
import { OpponentPicker } from './OpponentPicker';
import { ScoreEntry } from './ScoreEntry';

// The opponent and the links are route params, because other screens fill them in.
const formSchema = logGameSchema.pick([
  'clientId',
  'reporterScore',
  'opponentScore',
  'courtId',
  'endorsements',
]);

interface LogGameValues {
  clientId: string;
  reporterScore: number | undefined;
  opponentScore: number | undefined;
  courtId: string | null;
  endorsements: BadgeKey[];
}

function getSubmitLabel({ reporterScore, opponentScore }: LogGameValues): string {
  if (reporterScore === undefined || opponentScore === undefined || reporterScore === opponentScore)
    return 'Submit';
  return `Submit · You ${reporterScore > opponentScore ? 'won' : 'lost'} ${formatScore(reporterScore, opponentScore)}`;
}

function getOpponentError(
  opponent: (NamedPlayer & { isAvailable?: boolean }) | undefined,
): string | undefined {
  if (!opponent) return 'Pick your opponent.';
  return opponent.isAvailable === false ? REFUSAL_MESSAGES.player_unavailable : undefined;
}

export function LogGameScreen({ route: { params }, navigation }: ScreenProps<'LogGame'>) {
  const { tournamentMatchId, challengeId } = params;
  const { heldAt } = useOwnPlayer();
  const queue = useGameQueue();
  const returnHome = useReturnHome();
  const opponentCard = usePlayerCard(params.opponent?.id ?? null);
  const opponent = opponentCard ?? params.opponent;
  const opponentError = getOpponentError(opponent);
  const { data: preview } = useActionQuery(
    'previewGame',
    opponent ? { opponentId: opponent.id } : null,
    { isSilent: true },
  );
  const [initialValues] = useState<LogGameValues>(() => ({
    clientId: randomUUID(),
    reporterScore: undefined,
    opponentScore: undefined,
    courtId: params.courtId ?? null,
    endorsements: [],
  }));

  const form = useForm({
    schema: formSchema,
    initialValues,
    async onSubmit(values) {
      if (!opponent || opponentError) return;
      await queue.enqueue(
        {
          ...values,
          opponentId: opponent.id,
          tournamentMatchId,
          challengeId,
          playedAt: new Date().toISOString(),
        },
        opponent.displayName,
      );
      playSuccessHaptic();
      returnHome();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  function selectOpponent({ id, displayName }: NamedPlayer) {
    if (id !== opponent?.id) navigation.replaceParams({ opponent: { id, displayName } });
  }

  return (
    <Screen
      title="Log game"
      headerLeft={<IconButton icon="close" label="Close" onPress={navigation.goBack} />}
      headerRight={
        <IconButton
          icon="qrcode-scan"
          label="Scan opponent's code"
          onPress={() => navigation.push('Qr', { mode: 'scan', isPickingOpponent: true })}
        />
      }
      footer={
        heldAt ? (
          <HoldNotice />
        ) : (
          <>
            {(opponent ?? form.hasAttemptedSubmit) && <FieldError error={opponentError} />}
            <SubmitButton form={form} label={getSubmitLabel(form.values)} />
          </>
        )
      }
    >
      <OpponentPicker opponent={opponent} onChange={selectOpponent} />
      {opponent ? (
        <StakesPanel opponentId={opponent.id} winChance={preview?.winChance} />
      ) : (
        <StakesFrame>Pick an opponent to see the stakes</StakesFrame>
      )}
      <ScoreEntry
        opponentName={opponent?.displayName ?? 'Opponent'}
        ownField={form.fields.reporterScore}
        opponentField={form.fields.opponentScore}
      />
      <Column>
        {preview?.matches.map((match) => (
          <ToggleRow
            key={match.id}
            icon="tournament"
            title={`Counts for ${match.tournamentName}`}
            subtitle={match.roundName}
            value={match.id === tournamentMatchId}
            onChange={(isLinked) =>
              navigation.setParams({ tournamentMatchId: isLinked ? match.id : undefined })
            }
          />
        ))}
        <CourtField isOptional {...form.fields.courtId} />
        <EndorsementRow
          opponentName={opponent?.displayName ?? 'your opponent'}
          {...form.fields.endorsements}
        />
      </Column>
    </Screen>
  );
}
