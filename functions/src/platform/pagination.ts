import type { PageInfo } from '@jabstep/shared';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import { boolean, mixed, object, string } from 'yup';
import { decodeCursor, encodeCursor } from './cursor';
import { readQuery, type Identified } from './firestore';

const pageCursorSchema = object({
  id: string().required(),
  value: mixed((value): value is string | number =>
    ['string', 'number'].includes(typeof value),
  ).defined(),
  isDate: boolean().required(),
});

interface PageOptions<Data> {
  orderBy: keyof Data & string;
  direction?: OrderByDirection;
  pageSize: number;
  cursor: string | null | undefined;
}

/** Reads one page of `query`, ordered by one field and then by document id. */
export async function readPage<Data extends Identified>(
  query: Query<Data>,
  { orderBy, direction = 'asc', pageSize, cursor }: PageOptions<Data>,
): Promise<PageInfo & { items: Data[] }> {
  let pageQuery = query.orderBy(orderBy, direction).orderBy(FieldPath.documentId(), direction);
  if (cursor) {
    const { id, value, isDate } = decodeCursor(cursor, pageCursorSchema);
    pageQuery = pageQuery.startAfter(isDate ? new Date(value) : value, id);
  }
  const items = await readQuery(pageQuery.limit(pageSize));
  const lastItem = items[pageSize - 1];
  if (!lastItem) return { items, nextCursor: null };
  const value = lastItem[orderBy];
  const isDate = value instanceof Date;
  return {
    items,
    nextCursor: encodeCursor({ id: lastItem.id, value: isDate ? value.getTime() : value, isDate }),
  };
}
