//! Third-tone sandhi, which is spoken but never written in pinyin.

use crate::phonology::{MandarinTone, PinyinSyllable};

/// Joins the words of a phrase, with a second tone for each third tone that precedes another.
///
/// The rule applies inside words first, then between words from the end of the phrase, so that
/// 买水果 is mǎi shuíguǒ and 我也很好 is wó yě hén hǎo.
pub fn apply_third_tone_sandhi(mut words: Vec<Vec<PinyinSyllable>>) -> Vec<PinyinSyllable> {
    for word in &mut words {
        for index in 1..word.len() {
            raise_previous_tone(word, index);
        }
    }
    let mut phrase = words.concat();
    for index in (1..phrase.len()).rev() {
        raise_previous_tone(&mut phrase, index);
    }
    phrase
}

fn raise_previous_tone(syllables: &mut [PinyinSyllable], index: usize) {
    if syllables[index].tone == MandarinTone::Third
        && let Some(previous) = syllables[..index]
            .iter_mut()
            .rfind(|syllable| **syllable != PinyinSyllable::RHOTIC_SUFFIX)
        && previous.tone == MandarinTone::Third
    {
        previous.tone = MandarinTone::Second;
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_spoken_tones(words: &[&'static str]) -> Vec<u8> {
        let words = words
            .iter()
            .map(|word| word.split(' ').map(PinyinSyllable::from_numbered).collect())
            .collect();
        apply_third_tone_sandhi(words)
            .iter()
            .map(|syllable| syllable.tone as u8)
            .collect()
    }

    #[test]
    fn a_third_tone_rises_only_before_another() {
        assert_eq!(list_spoken_tones(&["ni3", "hao3", "ma5"]), [2, 3, 5]);
    }

    #[test]
    fn every_third_tone_of_a_word_rises_except_the_last() {
        assert_eq!(list_spoken_tones(&["zhan3 lan3 guan3"]), [2, 2, 3]);
    }

    #[test]
    fn sandhi_applies_inside_words_first() {
        assert_eq!(list_spoken_tones(&["mai3", "shui3 guo3"]), [3, 2, 3]);
    }

    #[test]
    fn sandhi_applies_across_the_rhotic_suffix() {
        assert_eq!(list_spoken_tones(&["na3 r5", "you3"]), [2, 5, 3]);
    }
}
