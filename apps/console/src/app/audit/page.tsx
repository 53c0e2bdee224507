import { AuditLogScreen } from '../../features/logs/AuditLogScreen';

export const metadata = { title: 'Audit log' };

export default function AuditLogPage() {
  return <AuditLogScreen />;
}
