import { spacing } from '@jabstep/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../ui/Choices';
import { BracketSection } from './BracketSection';
import { LadderSection } from './LadderSection';
import { MatchSheet } from './MatchSheet';
import { PlayersSection } from './PlayersSection';
import { ScheduleSection } from './ScheduleSection';
import type { SectionProps } from './sectionProps';
import { StandingsSection } from './StandingsSection';

const MAIN_SECTIONS = {
  bracket: { label: 'Bracket', MainSection: BracketSection },
  round_robin: { label: 'Standings', MainSection: StandingsSection },
  ladder: { label: 'Ladder', MainSection: LadderSection },
};

/** The tabs of a tournament that has started. */
export function TournamentSections({ query, tournament }: Omit<SectionProps, 'onSelectMatch'>) {
  const { label, MainSection } = MAIN_SECTIONS[tournament.format];
  const sectionLabels = { main: label, schedule: 'Schedule', players: 'Players' };
  const [section, setSection] = useState<keyof typeof sectionLabels>('main');
  const [selectedMatchId, setSelectedMatchId] = useState<string | null>(null);
  const selectedMatch = tournament.matches.find(({ id }) => id === selectedMatchId);
  const sectionProps = { query, tournament, onSelectMatch: setSelectedMatchId };
  return (
    <>
      <View style={styles.tabs}>
        <Choices label="Section" options={sectionLabels} value={section} onChange={setSection} />
      </View>
      {section === 'main' && <MainSection {...sectionProps} />}
      {section === 'schedule' && <ScheduleSection {...sectionProps} />}
      {section === 'players' && <PlayersSection query={query} tournament={tournament} />}
      {selectedMatch && (
        <MatchSheet
          tournament={tournament}
          match={selectedMatch}
          onClose={() => setSelectedMatchId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
