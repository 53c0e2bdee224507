import { QueueScreen } from '../../features/queues/QueueScreen';

export const metadata = { title: 'Holds' };

export default function HoldsPage() {
  return <QueueScreen kind="hold" />;
}
