import { QueueScreen } from '../../features/queues/QueueScreen';

export const metadata = { title: 'Reports' };

export default function ReportsPage() {
  return <QueueScreen kind="report" />;
}
