'use client';

import { Page } from '../../ui/Page';
import { AuditLogPanel } from './AuditLogPanel';

export function AuditLogScreen() {
  return (
    <Page title="Audit log" description="Every decision, with who made it and why.">
      <AuditLogPanel title="Newest first" />
    </Page>
  );
}
