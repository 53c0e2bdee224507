import { GAME_STATUS_LABELS, type Game } from '@jabstep/shared';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../lib/data/live';
import { useAppNavigation, type NamedPlayer } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button, LinkButton } from '../../ui/Button';
import { ChoiceField } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { PagedList } from '../../ui/List';
import { Section } from '../../ui/Section';
import { GameRow } from '../games/GameRow';
import { createGamesQuery } from '../games/gamesApi';
import { OpponentPicker } from '../logGame/OpponentPicker';

const PAGE_SIZE = 15;
const STATUS_OPTIONS = { all: 'All', ...GAME_STATUS_LABELS };

interface GameHistoryListProps {
  header: ReactNode;
  opponent: NamedPlayer | undefined;
  onOpponentChange: (opponent: NamedPlayer | undefined) => void;
}

export function GameHistoryList({ header, opponent, onOpponentChange }: GameHistoryListProps) {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<keyof typeof STATUS_OPTIONS>('all');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = usePagedQuery<Game>(
    createGamesQuery(useSession().uid, PAGE_SIZE, {
      opponentId: opponent?.id,
      statuses: status === 'all' ? undefined : [status],
    }),
  );
  const isFiltered = status !== 'all' || opponent !== undefined;
  return (
    <>
      <PagedList
        query={query}
        getItems={(page) => page}
        renderItem={(game) => <GameRow game={game} showsCourt />}
        header={
          <>
            {header}
            <Section
              title={`${STATUS_OPTIONS[status]} games${opponent ? ` vs ${opponent.displayName}` : ''}`}
              link={{ label: 'Filter', onPress: () => setIsFilterOpen(true) }}
            />
          </>
        }
        empty={{
          icon: 'basketball-hoop-outline',
          title: 'No games',
          message: isFiltered
            ? 'No game matches this filter.'
            : 'Every game you log or confirm is kept here.',
          action: { label: 'Log game', onPress: () => navigation.push('LogGame', { opponent }) },
        }}
      />
      {isFilterOpen && (
        <BottomSheet title="Filter games" isTall onClose={() => setIsFilterOpen(false)}>
          <ChoiceField
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          <Field label="Opponent">
            <OpponentPicker opponent={opponent} onChange={onOpponentChange} />
          </Field>
          {opponent && (
            <LinkButton label="Any opponent" onPress={() => onOpponentChange(undefined)} />
          )}
          <Button label="Show games" onPress={() => setIsFilterOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
