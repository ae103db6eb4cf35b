import {
  type DictionaryPhrase,
  type PhraseTopic,
  useDictionary,
} from '@core/dictionary';

const STARTER_TOPICS: PhraseTopic[] = ['basics', 'shopping', 'transport'];

/** Returns the first phrase of a few everyday topics, or none while the dictionary loads. */
export function useStarterPhrases(): DictionaryPhrase[] {
  const dictionary = useDictionary();
  return STARTER_TOPICS.flatMap(
    topic => dictionary?.getTopicPhrases(topic)[0] ?? [],
  );
}
