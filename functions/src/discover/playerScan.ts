import { getGridCellCenter, type Coordinates, type Player } from '@jabstep/shared';
import { chunk, sortBy } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { MAX_IN_VALUES, readDocumentsById, readQuery } from '../platform/firestore';
import { players } from '../players/store';
import { sortByDistance, type Tile } from './tiles';

/** The most player documents that one page reads. */
export const PLAYER_SCAN_SIZE = 50;

/** An index into a list that is ordered by distance and then by id. */
export interface DistancePosition {
  id: string;
  distanceKm: number;
}

/** The grid cell at which a scan resumes, and the last player already read from it. */
export interface ScanPosition extends DistancePosition {
  lastPlayerId: string | null;
}

interface OccupiedCell extends DistancePosition {
  playerCount: number;
}

export interface PlayerScan {
  players: Player[];
  nextPosition: ScanPosition | null;
}

export function isAtOrAfter(item: DistancePosition, position: DistancePosition): boolean {
  return item.distanceKm === position.distanceKm
    ? item.id >= position.id
    : item.distanceKm > position.distanceKm;
}

function createScanPosition(
  cell: OccupiedCell | undefined,
  lastPlayerId: string | null = null,
): ScanPosition | null {
  return cell ? { id: cell.id, distanceKm: cell.distanceKm, lastPlayerId } : null;
}

export function listOccupiedCells(
  tiles: Tile[],
  center: Coordinates,
  radiusKm: number,
): OccupiedCell[] {
  const cells = tiles
    .flatMap((tile) => Object.entries(tile.playerCounts))
    .map(([id, playerCount]) => ({ id, playerCount, ...getGridCellCenter(id) }));
  return sortByDistance(cells, center, radiusKm);
}

/** Keeps the players who are in `cells`, in the order of `cells`. */
function sortByCell(candidates: Player[], cells: OccupiedCell[]): Player[] {
  const cellIndexes = new Map<string | null, number>(cells.map(({ id }, index) => [id, index]));
  return sortBy(
    candidates.filter((player) => cellIndexes.has(player.gridCellId)),
    [(player) => cellIndexes.get(player.gridCellId), 'id'],
  );
}

async function scanCrowdedCell(
  cell: OccupiedCell,
  nextCell: OccupiedCell | undefined,
  lastPlayerId: string | null,
): Promise<PlayerScan> {
  const query = players
    .where('gridCellId', '==', cell.id)
    .orderBy(FieldPath.documentId())
    .limit(PLAYER_SCAN_SIZE);
  const cellPlayers = await readQuery(lastPlayerId ? query.startAfter(lastPlayerId) : query);
  const lastOfFullPage = cellPlayers[PLAYER_SCAN_SIZE - 1];
  return {
    players: cellPlayers,
    nextPosition: lastOfFullPage
      ? createScanPosition(cell, lastOfFullPage.id)
      : createScanPosition(nextCell),
  };
}

async function scanWholeCells(cells: OccupiedCell[]): Promise<PlayerScan> {
  const pageCells = [];
  let playerCount = 0;
  for (const cell of cells) {
    playerCount += cell.playerCount;
    if (playerCount > PLAYER_SCAN_SIZE) break;
    pageCells.push(cell);
  }
  const cellIdChunks = chunk(
    pageCells.map(({ id }) => id),
    MAX_IN_VALUES,
  );
  const results = await Promise.all(
    cellIdChunks.map((cellIds) =>
      readQuery(players.where('gridCellId', 'in', cellIds).limit(PLAYER_SCAN_SIZE)),
    ),
  );
  return {
    players: sortByCell(results.flat(), pageCells),
    nextPosition: createScanPosition(cells[pageCells.length]),
  };
}

/** Reads the next players of `cells` from `position` on, nearest first. */
export function scanPlayers(cells: OccupiedCell[], position: ScanPosition): Promise<PlayerScan> {
  const remainingCells = cells.filter((cell) => isAtOrAfter(cell, position));
  const [firstCell, secondCell] = remainingCells;
  const lastPlayerId = firstCell?.id === position.id ? position.lastPlayerId : null;
  if (firstCell && (lastPlayerId || firstCell.playerCount > PLAYER_SCAN_SIZE)) {
    return scanCrowdedCell(firstCell, secondCell, lastPlayerId);
  }
  return scanWholeCells(remainingCells);
}

/** Reads all of `friendIds` who are in `cells` as a single page, nearest first. */
export async function scanFriends(cells: OccupiedCell[], friendIds: string[]): Promise<PlayerScan> {
  const friendsById = await readDocumentsById(players, friendIds);
  return { players: sortByCell([...friendsById.values()], cells), nextPosition: null };
}
