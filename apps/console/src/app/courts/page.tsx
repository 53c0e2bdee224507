import { CourtsScreen } from '../../features/courts/CourtsScreen';

export const metadata = { title: 'Courts' };

export default function CourtsPage() {
  return <CourtsScreen />;
}
