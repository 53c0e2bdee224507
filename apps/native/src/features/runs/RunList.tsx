import type { ActionInput } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { usePagedAction } from '../../lib/data/actions';
import { PagedList } from '../../ui/List';
import { RunRow } from './RunRow';

export function RunList({
  input,
  header,
  emptyMessage,
}: {
  input: ActionInput<'listRuns'> | null;
  header: ReactNode;
  emptyMessage: string;
}) {
  const query = usePagedAction('listRuns', input);
  return (
    <PagedList
      query={query}
      getItems={(page) => page.runs}
      renderItem={(run) => <RunRow run={run} />}
      header={header}
      empty={{ icon: 'calendar-blank-outline', title: 'No runs', message: emptyMessage }}
    />
  );
}
