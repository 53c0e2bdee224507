import { moderatorNoteSchema, type PlayerSummary } from '@jabstep/shared';
import { callAction } from '../../lib/actions';
import { DecisionButton } from '../../ui/DecisionButton';

interface PlayerAction {
  action:
    'liftHold' | 'resetPlayerName' | 'resetPlayerAvatar' | 'suspendPlayer' | 'reinstatePlayer';
  label: string;
  description: string;
  successMessage: string;
  noteHint?: string;
  isDestructive?: boolean;
  isAvailable: (player: PlayerSummary) => boolean;
}

const SHARED_NOTE_HINT = 'The player reads this.';

const PLAYER_ACTIONS: PlayerAction[] = [
  {
    action: 'liftHold',
    label: 'Lift hold',
    description: 'They can log games again. Their credibility stays as it is.',
    successMessage: 'Hold lifted.',
    noteHint: SHARED_NOTE_HINT,
    isAvailable: ({ heldAt, status }) => heldAt !== null && status === 'active',
  },
  {
    action: 'resetPlayerName',
    label: 'Reset name',
    description: 'Their name becomes "Player" and a number. They can then choose another.',
    successMessage: 'Name reset.',
    noteHint: SHARED_NOTE_HINT,
    isAvailable: ({ status }) => status !== 'deleted',
  },
  {
    action: 'resetPlayerAvatar',
    label: 'Remove photo',
    description: 'Their photo is deleted. They can then add another.',
    successMessage: 'Photo removed.',
    noteHint: SHARED_NOTE_HINT,
    isAvailable: ({ avatarUrl }) => avatarUrl !== null,
  },
  {
    action: 'suspendPlayer',
    label: 'Suspend',
    description:
      'They are locked out at once and hidden from other players. Their pending games and hosted runs are cancelled, and their tournament matches become walkovers.',
    successMessage: 'Player suspended.',
    noteHint: SHARED_NOTE_HINT,
    isDestructive: true,
    isAvailable: ({ status }) => status === 'active',
  },
  {
    action: 'reinstatePlayer',
    label: 'Reinstate',
    description:
      'They can play and be found again. Cancelled games, runs and matches stay cancelled.',
    successMessage: 'Player reinstated.',
    isAvailable: ({ status }) => status === 'suspended',
  },
];

export function PlayerActions({ player }: { player: PlayerSummary }) {
  return (
    <div className="flex flex-wrap gap-3 px-1">
      {PLAYER_ACTIONS.map(
        ({ action, isAvailable, ...props }) =>
          isAvailable(player) && (
            <DecisionButton
              key={action}
              {...props}
              buttonProps={{ variant: props.isDestructive ? 'dangerOutline' : 'outline' }}
              title={`${props.label}: ${player.displayName}`}
              schema={moderatorNoteSchema}
              submitLabel={props.label}
              onSubmit={({ note }) => callAction(action, { playerId: player.id, note })}
            />
          ),
      )}
    </div>
  );
}
