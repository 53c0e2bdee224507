import { once } from 'es-toolkit';
import { Refusal } from './refusal';

// The slur entries of obscenity's dataset. Its general profanity entries are left out because they
// match real surnames and ordinary trash talk.
const SLUR_ENTRIES = new Set([
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'dyke',
  'fag',
  'kike',
  'nigger',
  'retard',
  'spastic',
  'tranny',
]);

const loadMatcher = once(async () => {
  const { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } =
    await import('obscenity');
  const slurs = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => !SLUR_ENTRIES.has(phrase.metadata?.originalWord ?? ''));
  return new RegExpMatcher({ ...slurs.build(), ...englishRecommendedTransformers });
});

export async function assertNoSlurs(field: string, text: string): Promise<void> {
  const matcher = await loadMatcher();
  if (matcher.hasMatch(text)) throw new Refusal('offensive_text', { field });
}
