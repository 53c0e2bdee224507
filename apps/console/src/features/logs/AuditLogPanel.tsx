import { AUDIT_ACTION_LABELS, type AuditLogItem } from '@jabstep/shared';
import { ScrollText } from 'lucide-react';
import Link from 'next/link';
import { usePagedAction } from '../../lib/actions';
import { formatDateTime } from '../../lib/format';
import { getCasePath } from '../../lib/routes';
import { Panel } from '../../ui/Panel';
import { PlayerLink } from '../../ui/PlayerLink';
import { PagedView } from '../../ui/QueryView';
import { Table } from '../../ui/Table';

/** An audit action about one of these cases starts with the case's kind. */
const LINKED_CASE_KINDS = ['dispute', 'report', 'signal'] as const;

export function describeAuthor({ moderatorId, moderatorEmail }: AuditLogItem): string {
  return moderatorId ? (moderatorEmail ?? 'Former moderator') : 'Operator command';
}

function AuditLogRow({ entry }: { entry: AuditLogItem }) {
  const label = AUDIT_ACTION_LABELS[entry.action];
  const caseKind = LINKED_CASE_KINDS.find((kind) => entry.action.startsWith(kind));
  return (
    <tr className="align-top">
      <td className="w-52 min-w-44 text-sm">
        <p className="wrap-anywhere">{describeAuthor(entry)}</p>
        <p className="text-dim">{formatDateTime(entry.createdAt)}</p>
      </td>
      <td className="w-60">
        {caseKind ? (
          <Link
            href={getCasePath(caseKind, entry.subjectId)}
            className="text-action hover:underline"
          >
            {label}
          </Link>
        ) : (
          label
        )}
      </td>
      <td className="w-52 min-w-32 wrap-anywhere">
        {entry.subjectName}
        {entry.players.map((player) => (
          <p key={player.id}>
            <PlayerLink player={player} />
          </p>
        ))}
      </td>
      <td className="min-w-48 whitespace-pre-line text-dim wrap-anywhere">{entry.note}</td>
    </tr>
  );
}

/** Lists the decisions about `playerId`, or all decisions if it is omitted. */
export function AuditLogPanel({ title, playerId }: { title: string; playerId?: string }) {
  const query = usePagedAction('listAuditLog', { playerId }, (page) => page.entries);
  return (
    <Panel title={title}>
      <PagedView
        query={query}
        empty={{
          icon: ScrollText,
          title: 'No decisions yet',
          message: 'Each decision is listed here with who made it and why.',
        }}
      >
        {(entries) => (
          <Table headers={['Who', 'What', 'Involves', 'Why']}>
            {entries.map((entry) => (
              <AuditLogRow key={entry.id} entry={entry} />
            ))}
          </Table>
        )}
      </PagedView>
    </Panel>
  );
}
