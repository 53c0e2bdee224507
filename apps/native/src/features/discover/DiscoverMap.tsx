import {
  formatCount,
  type Coordinates,
  type CourtPin as CourtPosition,
  type DiscoveredPlayer,
} from '@jabstep/shared';
import { useMemo, useState } from 'react';
import { useCourt } from '../../lib/data/names';
import { joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import type { MapMarker } from '../../lib/services';
import { Avatar } from '../../ui/Avatar';
import { BottomSheet } from '../../ui/BottomSheet';
import { Column } from '../../ui/Layout';
import { PlayerRow } from '../../ui/PlayerRow';
import { CourtRow } from '../courts/CourtRow';
import {
  createClusterIndex,
  listClusters,
  type MapPoint,
  type PointCluster,
} from '../map/clustering';
import { MapFrame } from '../map/MapFrame';
import { ClusterPin, CourtPin, OwnPin, PinTarget } from '../map/Pins';
import { createRegionAround } from '../map/regions';

interface DiscoverMapProps {
  center: Coordinates;
  radiusKm: number;
  players: DiscoveredPlayer[];
  courtPins: CourtPosition[];
}

function PinnedCourtRow({ courtId, onPress }: { courtId: string; onPress: () => void }) {
  const { data: court } = useCourt(courtId);
  return court && <CourtRow court={court} onPress={onPress} />;
}

/** Remount it with a new `key` to fit a new `center` or `radiusKm`. */
export function DiscoverMap({ center, radiusKm, players, courtPins }: DiscoverMapProps) {
  const navigation = useAppNavigation();
  const [targetRegion, setTargetRegion] = useState(() => createRegionAround(center, radiusKm));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const [stackedPoints, setStackedPoints] = useState<MapPoint[] | null>(null);
  const playersById = new Map(players.map((player) => [player.id, player]));
  const index = useMemo(
    () =>
      createClusterIndex([
        ...players.flatMap(({ id, location }): MapPoint[] =>
          location ? [{ id, kind: 'player', ...location }] : [],
        ),
        ...courtPins.map((pin): MapPoint => ({ ...pin, kind: 'court' })),
      ]),
    [players, courtPins],
  );

  function openPoint({ id, kind }: MapPoint) {
    setStackedPoints(null);
    if (kind === 'player') navigation.push('Profile', { playerId: id });
    else navigation.push('Court', { courtId: id });
  }

  function createMarker({ id, location, points, expansionRegion }: PointCluster): MapMarker {
    const [point] = points;
    if (point && points.length === 1) {
      const player = playersById.get(point.id);
      return {
        id,
        location,
        label: `Pin: ${player?.displayName ?? 'court'}`,
        content: player ? (
          <PinTarget>
            <Avatar player={{ ...player, avatarUrl: null }} size={30} />
          </PinTarget>
        ) : (
          <CourtPin />
        ),
        onPress: () => openPoint(point),
      };
    }
    const playerCount = points.filter(({ kind }) => kind === 'player').length;
    const courtCount = points.length - playerCount;
    return {
      id: `${id}:${playerCount}`,
      location,
      label: `Cluster: ${joinDetails(playerCount > 0 && formatCount(playerCount, 'player'), courtCount > 0 && formatCount(courtCount, 'court'))}`,
      content: <ClusterPin playerCount={playerCount} courtCount={courtCount} />,
      onPress: () =>
        expansionRegion ? setTargetRegion(expansionRegion) : setStackedPoints(points),
    };
  }

  const ownMarker = { id: 'own', location: center, label: 'You', content: <OwnPin /> };
  return (
    <>
      <MapFrame
        targetRegion={targetRegion}
        circle={{ center, radiusKm }}
        markers={[ownMarker, ...listClusters(index, visibleRegion).map(createMarker)]}
        onRegionChange={setVisibleRegion}
      />
      {stackedPoints && (
        <BottomSheet title="At this spot" onClose={() => setStackedPoints(null)}>
          <Column>
            {stackedPoints.map((point) => {
              const player = playersById.get(point.id);
              return player ? (
                <PlayerRow key={point.id} player={player} onPress={() => openPoint(point)} />
              ) : (
                <PinnedCourtRow
                  key={point.id}
                  courtId={point.id}
                  onPress={() => openPoint(point)}
                />
              );
            })}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
