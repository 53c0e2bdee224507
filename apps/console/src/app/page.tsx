import { QueueScreen } from '../features/queues/QueueScreen';

export default function DisputesPage() {
  return <QueueScreen kind="dispute" />;
}
