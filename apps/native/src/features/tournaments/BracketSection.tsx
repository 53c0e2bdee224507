import { List } from '../../ui/List';
import { BracketTree } from './BracketTree';
import { HeadlinePanel } from './HeadlinePanel';
import type { SectionProps } from './sectionProps';

/** The tree is the only item of a list, which gives it the pull-to-refresh of the other sections. */
export function BracketSection({ query, ...treeProps }: SectionProps) {
  return (
    <List
      query={query}
      header={<HeadlinePanel {...treeProps} />}
      getItems={(tournament) => [tournament]}
      renderItem={() => <BracketTree {...treeProps} />}
      empty={null}
    />
  );
}
