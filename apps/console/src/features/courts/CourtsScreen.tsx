'use client';

import { COURT_KIND_LABELS } from '@jabstep/shared';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { PagedView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { Table } from '../../ui/Table';
import { EditCourtButton, MergeCourtButton, RemoveCourtButton } from './CourtActions';
import { NO_COURTS, useCourtSearch } from './useCourtSearch';

export function CourtsScreen() {
  const { query, setSearchText } = useCourtSearch();
  return (
    <Page
      title="Courts"
      description="Correct a name or a position, merge duplicates, and remove what is not a court."
    >
      <SearchField label="Search courts" onSearch={setSearchText} />
      <Panel title="By name">
        <PagedView query={query} empty={NO_COURTS}>
          {(courts) => (
            <Table headers={['Court', 'Kind', 'City', 'Position', 'Actions']}>
              {courts.map((court) => (
                <tr key={court.id}>
                  <td className="font-bold">{court.name}</td>
                  <td>{COURT_KIND_LABELS[court.kind]}</td>
                  <td>{court.city}</td>
                  <td className="text-dim">
                    {court.lat.toFixed(5)}, {court.lng.toFixed(5)}
                  </td>
                  <td className="w-0">
                    <div className="-my-1.5 -ml-3 flex">
                      <EditCourtButton court={court} />
                      <MergeCourtButton court={court} />
                      <RemoveCourtButton court={court} />
                    </div>
                  </td>
                </tr>
              ))}
            </Table>
          )}
        </PagedView>
      </Panel>
    </Page>
  );
}
