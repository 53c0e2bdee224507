import { COURT_KIND_LABELS, REFUSAL_MESSAGES, type CourtSummary } from '@jabstep/shared';
import { useMemo } from 'react';
import { useActionQuery } from '../../lib/data/actions';
import { useCourt } from '../../lib/data/names';
import { joinDetails } from '../../lib/format';
import { useAppNavigation, type ScreenProps } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MapFrame } from '../map/MapFrame';
import { CourtPin } from '../map/Pins';
import { createRegionAround } from '../map/regions';
import { RunList } from '../runs/RunList';

const COURT_MAP_RADIUS_KM = 0.4;

function CourtOverview({ court }: { court: CourtSummary }) {
  const navigation = useAppNavigation();
  const region = useMemo(() => createRegionAround(court, COURT_MAP_RADIUS_KM), [court]);
  const rankingScope = { scope: 'court', scopeId: court.id } as const;
  const { data: ranking } = useActionQuery('getRankings', rankingScope);
  const leader = ranking?.players[0];
  const unclaimedTitle = ranking ? 'The crown is unclaimed' : 'Crown';
  return (
    <>
      <Panel>
        <Text variant="label" color="ball">
          {joinDetails(COURT_KIND_LABELS[court.kind], court.city)}
        </Text>
        <Text variant="heading">{court.name}</Text>
        {court.credit && (
          <Text variant="caption" color="dim">
            Source: {court.credit}
          </Text>
        )}
      </Panel>
      <MapFrame
        targetRegion={region}
        markers={[{ id: court.id, location: court, label: court.name, content: <CourtPin /> }]}
      />
      <ListRow
        leading={<Icon name="crown" color="win" size={28} />}
        title={leader ? `${leader.displayName} holds the crown` : unclaimedTitle}
        subtitle="Court ranking"
        onPress={() => navigation.push('Rankings', { ...rankingScope, scopeName: court.name })}
      />
    </>
  );
}

export function CourtScreen({ route, navigation }: ScreenProps<'Court'>) {
  const { courtId } = route.params;
  const query = useCourt(courtId);
  return (
    <Screen
      title="Court"
      isScrollable={false}
      footer={
        query.data && (
          <Button label="Create run here" onPress={() => navigation.push('RunForm', { courtId })} />
        )
      }
    >
      <RunList
        input={{ scope: 'court', scopeId: courtId }}
        emptyMessage="Pick a time and others can join you here."
        header={
          <>
            <QueryView query={query}>
              {(court) =>
                court ? (
                  <CourtOverview court={court} />
                ) : (
                  <Notice message={REFUSAL_MESSAGES.court_not_found} />
                )
              }
            </QueryView>
            <Section title="Upcoming runs" />
          </>
        }
      />
    </Screen>
  );
}
