import { NotFound } from '../ui/EmptyState';

export default function NotFoundPage() {
  return <NotFound />;
}
