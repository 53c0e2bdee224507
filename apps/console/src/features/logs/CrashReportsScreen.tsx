'use client';

import type { CrashReport, Serialized } from '@jabstep/shared';
import { BugOff, ChevronRight } from 'lucide-react';
import { usePagedAction } from '../../lib/actions';
import { formatDateTime } from '../../lib/format';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { PagedView } from '../../ui/QueryView';
import { Tag } from '../../ui/Tag';

function CrashReportRow({ crash }: { crash: Serialized<CrashReport> }) {
  return (
    <details className="group border-t">
      <summary className="flex items-center gap-3 px-2 py-3 transition hover:bg-raised">
        <ChevronRight size={18} className="shrink-0 text-action group-open:rotate-90" />
        <span className="min-w-0 flex-1">
          <span className="line-clamp-1 font-bold wrap-anywhere group-open:line-clamp-none">
            {crash.message}
          </span>
          <span className="text-sm text-dim">{formatDateTime(crash.createdAt)}</span>
        </span>
        <Tag>
          {crash.platform} · {crash.appVersion}
        </Tag>
      </summary>
      <pre className="mb-3 bg-page p-4 font-mono text-sm whitespace-pre-wrap text-dim wrap-anywhere">
        {crash.stack || 'No stack trace was sent.'}
      </pre>
    </details>
  );
}

export function CrashReportsScreen() {
  const query = usePagedAction('listCrashReports', {}, (page) => page.crashReports);
  return (
    <Page
      title="Crash reports"
      description="Errors that the app sent in the last 30 days. They identify no player."
    >
      <Panel title="Newest first">
        <PagedView
          query={query}
          empty={{ icon: BugOff, title: 'No crashes', message: 'Errors from the app appear here.' }}
        >
          {(crashes) => (
            <div>
              {crashes.map((crash) => (
                <CrashReportRow key={crash.id} crash={crash} />
              ))}
            </div>
          )}
        </PagedView>
      </Panel>
    </Page>
  );
}
