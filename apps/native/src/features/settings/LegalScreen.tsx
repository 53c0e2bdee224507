import { LEGAL_DOCUMENTS } from '@jabstep/shared';
import type { ScreenProps } from '../../lib/routes';
import { Screen } from '../../ui/Screen';
import { TextSections } from '../../ui/TextSections';
import { SupportRow } from '../account/SupportRow';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen title={title}>
      <TextSections sections={sections} />
      <SupportRow />
    </Screen>
  );
}
