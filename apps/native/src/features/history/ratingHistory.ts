import type { RatingHistory, RatingPoint, Serialized } from '@jabstep/shared';
import { useLiveDocument } from '../../lib/data/live';
import { useSession } from '../../lib/session';

export function useRatingPoints(): Serialized<RatingPoint>[] {
  return useLiveDocument<RatingHistory>(`ratingHistories/${useSession().uid}`).data?.points ?? [];
}

/** Spaces `ratings` evenly across the frame, and scales their range to its height. */
export function plotRatings(
  ratings: number[],
  { width, height, padding }: { width: number; height: number; padding: number },
) {
  const maxRating = Math.max(...ratings);
  const ratingSpan = Math.max(1, maxRating - Math.min(...ratings));
  const xStep = (width - 2 * padding) / Math.max(1, ratings.length - 1);
  return ratings.map((rating, index) => ({
    x: padding + index * xStep,
    y: padding + ((maxRating - rating) / ratingSpan) * (height - 2 * padding),
  }));
}
