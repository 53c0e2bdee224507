import { once } from 'es-toolkit';
import { Refusal } from './refusal';

// The slur entries of obscenity's dataset. Its general profanity entries are left out because they
// match real surnames and ordinary trash talk.
const SUBSTRING_ENTRIES = ['africoon', 'arabush', 'chingchong', 'nigger', 'retard', 'tranny'];
// These also occur inside real names, such as Dyker Heights, so they must end a word.
const WORD_ENTRIES = ['boonga', 'chink', 'dyke', 'fag', 'kike', 'spastic'];
const WORD_END = /^(g?[oi]t)?s?(?![a-z])/i;

const loadMatchers = once(async () => {
  const { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } =
    await import('obscenity');
  function createMatcher(entries: string[]) {
    const dataset = new DataSet<{ originalWord: string }>()
      .addAll(englishDataset)
      .removePhrasesIf((phrase) => !entries.includes(phrase.metadata?.originalWord ?? ''));
    return new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
  }
  return {
    substringMatcher: createMatcher(SUBSTRING_ENTRIES),
    wordMatcher: createMatcher(WORD_ENTRIES),
  };
});

export async function assertNoSlurs(field: string, text: string): Promise<void> {
  const { substringMatcher, wordMatcher } = await loadMatchers();
  const hasWordMatch = wordMatcher
    .getAllMatches(text)
    .some(({ endIndex }) => WORD_END.test(text.slice(endIndex + 1)));
  if (hasWordMatch || substringMatcher.hasMatch(text))
    throw new Refusal('offensive_text', { field });
}
