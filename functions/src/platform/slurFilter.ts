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

// Real names that begin with a listed word.
const ALLOWED_NAMES = ['fagan', 'fagen', 'fager', 'fagundes', 'dykeman', 'kikelomo'];

const loadMatcher = once(async () => {
  const { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } =
    await import('obscenity');
  const slurs = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => !SLUR_ENTRIES.has(phrase.metadata?.originalWord ?? ''));
  const { blacklistedTerms, whitelistedTerms = [] } = slurs.build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_NAMES],
  });
});

export async function assertNoSlurs(field: string, text: string): Promise<void> {
  const matcher = await loadMatcher();
  if (matcher.hasMatch(text)) throw new Refusal('offensive_text', { field });
}
