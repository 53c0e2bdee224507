import type { TournamentStanding } from '@jabstep/shared';
import type { ReactElement } from 'react';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { HeadlinePanel } from './HeadlinePanel';
import type { SectionProps } from './sectionProps';

interface StandingListProps extends SectionProps {
  /** Explains how places are decided. */
  caption: string;
  renderStanding: (standing: TournamentStanding, rank: number) => ReactElement;
}

export function StandingList({
  query,
  caption,
  renderStanding,
  ...headlineProps
}: StandingListProps) {
  return (
    <List
      query={query}
      header={
        <>
          <HeadlinePanel {...headlineProps} />
          <Text variant="caption" color="dim">
            {caption}
          </Text>
        </>
      }
      getItems={({ standings }) => standings}
      renderItem={(standing, index) => renderStanding(standing, index + 1)}
      empty={null}
    />
  );
}
