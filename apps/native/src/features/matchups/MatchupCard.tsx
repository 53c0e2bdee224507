import { spacing } from '@jabstep/design-tokens';
import { calculateStakes, formatDistance, isEvenMatchup, type Matchup } from '@jabstep/shared';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { PlayerRow } from '../../ui/PlayerRow';
import { StakesSummary } from '../games/StakesPanel';

function describeBalance(winChance: number): string {
  if (isEvenMatchup(winChance)) return 'An even game';
  return winChance > 50 ? 'You have the edge' : 'A step up';
}

export function MatchupCard({ matchup }: { matchup: Matchup }) {
  const navigation = useAppNavigation();
  const { id, displayName, profile, winChance, distanceKm } = matchup;
  return (
    <Panel style={styles.panel}>
      <PlayerRow
        player={matchup}
        subtitle={`${describeBalance(winChance)},\n${distanceKm === null ? `in ${profile.homeCity}` : formatDistance(distanceKm)}`}
        actions={
          <Button
            label="Challenge"
            accessibilityLabel={`Challenge ${displayName}`}
            variant="outline"
            size="small"
            onPress={() => navigation.push('Challenge', { opponent: { id, displayName } })}
          />
        }
      />
      <StakesSummary stakes={calculateStakes(useOwnPlayer(), profile)} winChance={winChance} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: 0, marginVertical: spacing.xs } });
