import { Section } from './Section';
import { Text } from './Text';

export function TextSections({ sections }: { sections: { heading: string; text: string }[] }) {
  return sections.map(({ heading, text }) => (
    <Section key={heading} title={heading}>
      <Text>{text}</Text>
    </Section>
  ));
}
