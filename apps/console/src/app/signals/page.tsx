import { QueueScreen } from '../../features/queues/QueueScreen';

export const metadata = { title: 'Signals' };

export default function SignalsPage() {
  return <QueueScreen kind="signal" />;
}
