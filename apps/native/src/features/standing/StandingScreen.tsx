import { useActionQuery, usePagedAction } from '../../lib/data/actions';
import { PagedList } from '../../ui/List';
import { InlineError } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CredibilityPanel } from './CredibilityPanel';
import { OpenCaseRow } from './OpenCaseRow';
import { RulingRow } from './RulingRow';

function OpenCases() {
  const { data, error, refetch } = useActionQuery('listOwnOpenCases', {});
  if (!data) return <InlineError error={error} onRetry={() => refetch()} />;
  if (data.cases.length === 0) return null;
  return (
    <Section title="Waiting for a moderator">
      {data.cases.map((openCase) => (
        <OpenCaseRow key={openCase.id} openCase={openCase} />
      ))}
    </Section>
  );
}

export function StandingScreen() {
  const rulingsQuery = usePagedAction('listOwnRulings', {});
  return (
    <Screen title="Rulings" isScrollable={false}>
      <PagedList
        query={rulingsQuery}
        getItems={(page) => page.rulings}
        renderItem={(ruling) => <RulingRow ruling={ruling} />}
        header={
          <>
            <CredibilityPanel />
            <OpenCases />
            <Section title="Decided" />
          </>
        }
        empty={{
          icon: 'shield-check-outline',
          title: 'No rulings',
          message:
            'When a moderator decides a dispute or a report of yours, the outcome shows here.',
        }}
      />
    </Screen>
  );
}
