import { CrashReportsScreen } from '../../features/logs/CrashReportsScreen';

export const metadata = { title: 'Crash reports' };

export default function CrashReportsPage() {
  return <CrashReportsScreen />;
}
