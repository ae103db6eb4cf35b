import type {Dictionary, DictionaryPhrase, PhraseTopic} from '@core/dictionary';
import type {Language} from '@core/text';

/** Returns the phrases that contain `draft` in `language`, or those of `topic` while it is empty. */
export function suggestPhrases(
  dictionary: Dictionary,
  language: Language,
  topic: PhraseTopic,
  draft: string,
): DictionaryPhrase[] {
  const draftKey = dictionary.createMatchKey(draft);
  if (draftKey === '') {
    return dictionary.getTopicPhrases(topic);
  }
  return dictionary.phrases.filter(({zhKeys, laoKeys}) =>
    (language === 'zh' ? zhKeys : laoKeys).some(key => key.includes(draftKey)),
  );
}
