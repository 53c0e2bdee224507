import {
  createSearchKey,
  createSearchPrefixes,
  MIN_SEARCH_LENGTH,
  type PlayerCard,
} from '@jabstep/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSearchQuery } from '../../lib/data/actions';
import { cachePlayerCard, listCachedPlayerCards } from '../../lib/data/names';
import { useSession } from '../../lib/session';
import { useSearchInput } from '../../lib/useSearchInput';
import { Column } from '../../ui/Layout';
import { InlineError } from '../../ui/Notice';
import { PlayerRow } from '../../ui/PlayerRow';
import { Skeleton } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';

interface PlayerSearchProps {
  onSelect: (player: PlayerCard) => void;
  /** Shown while the search field is empty. */
  children?: ReactNode;
}

export function PlayerSearch({ onSelect, children }: PlayerSearchProps) {
  const queryClient = useQueryClient();
  const { uid } = useSession();
  const [text, setText] = useState('');
  const input = useSearchInput(text);
  const query = useSearchQuery('searchPlayers', input);

  // Players already stored on the phone match at once, and without a connection.
  function findCachedMatches(): PlayerCard[] {
    if (!input) return [];
    const searchKey = createSearchKey(input.query);
    return listCachedPlayerCards(queryClient).filter(
      (card) =>
        card.isAvailable &&
        card.id !== uid &&
        createSearchPrefixes(card.displayName).includes(searchKey),
    );
  }

  function selectPlayer(player: PlayerCard) {
    cachePlayerCard(queryClient, player);
    Keyboard.dismiss();
    setText('');
    onSelect(player);
  }

  const players = query.data?.players ?? findCachedMatches();
  return (
    <Column gap="sm">
      <SearchField label="Search players" value={text} onChange={setText} />
      {text === '' ? (
        children
      ) : (
        <Column>
          {!input && <Text color="dim">Type at least {MIN_SEARCH_LENGTH} characters.</Text>}
          {players.map((player) => (
            <PlayerRow
              key={player.id}
              player={player}
              detail={player.profile?.homeCity}
              onPress={() => selectPlayer(player)}
            />
          ))}
          {query.isFetching && players.length === 0 && <Skeleton rowCount={1} />}
          {query.data && !query.isFetching && players.length === 0 && (
            <Text color="dim">Nobody by that name. Check the spelling, or scan their code.</Text>
          )}
          <InlineError error={query.error} onRetry={query.refetch} />
        </Column>
      )}
    </Column>
  );
}
