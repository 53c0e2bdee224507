import { CaseScreen } from '../../features/cases/CaseScreen';

export const metadata = { title: 'Case' };

export default function CasePage() {
  return <CaseScreen />;
}
