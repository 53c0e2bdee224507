import { MapPinOff } from 'lucide-react';
import { useState } from 'react';
import { usePagedAction } from '../../lib/actions';

export const NO_COURTS = {
  icon: MapPinOff,
  title: 'No courts found',
  message: 'Search by the start of any word in the name.',
};

export function useCourtSearch(excludedCourtId?: string) {
  const [searchText, setSearchText] = useState<string>();
  const query = usePagedAction('listCourts', { query: searchText }, (page) =>
    page.courts.filter(({ id }) => id !== excludedCourtId),
  );
  return { query, setSearchText };
}
