import { colors, spacing } from '@jabstep/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarSubject } from '../../ui/Avatar';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PlayerSearch } from '../search/PlayerSearch';
import { RECENT_OPPONENT_COUNT, useRecentOpponents } from './useRecentOpponents';

interface OpponentPickerProps {
  opponent: AvatarSubject | undefined;
  onChange: (opponent: AvatarSubject) => void;
}

export function OpponentPicker({ opponent, onChange }: OpponentPickerProps) {
  const recentOpponents = useRecentOpponents().slice(0, RECENT_OPPONENT_COUNT);
  const isUnlisted = opponent && !recentOpponents.some(({ id }) => id === opponent.id);
  const options = isUnlisted
    ? [opponent, ...recentOpponents].slice(0, RECENT_OPPONENT_COUNT)
    : recentOpponents;
  return (
    <PlayerSearch onSelect={onChange}>
      {options.length === 0 ? (
        <Text color="dim" isCentered>
          Search for your opponent, or scan their code.
        </Text>
      ) : (
        <Row role="radiogroup" aria-label="Opponent" align="flex-start">
          {options.map((option) => {
            const isSelected = option.id === opponent?.id;
            return (
              <Touchable
                key={option.id}
                role="radio"
                label={option.displayName}
                aria-checked={isSelected}
                onPress={() => onChange(option)}
                style={styles.option}
              >
                <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                  <Avatar player={option} size={56} />
                </View>
                <Text variant="caption" color={isSelected ? 'action' : 'dim'} numberOfLines={1}>
                  {option.displayName}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
    </PlayerSearch>
  );
}

const styles = StyleSheet.create({
  option: { width: '25%', alignItems: 'center', paddingHorizontal: spacing.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: colors.page },
  selectedFrame: { borderColor: colors.action },
});
