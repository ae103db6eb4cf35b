//! Thai spelling is irregular, so its words are looked up in a lexicon.

use champa_server::phonology::{Coda, Vowel, VowelQuality};
use champa_server::speech::phones::Phone::{self, *};
use itertools::Itertools;
use rustc_hash::FxHashMap;

use super::{ForeignSyllable, get_value, strip_prefix};

const ONSETS: [(&str, Phone); 20] = [
    ("p", P),
    ("t", T),
    ("k", K),
    ("pʰ", Ph),
    ("tʰ", Th),
    ("kʰ", Kh),
    ("b", B),
    ("d", D),
    ("t͡ɕ", J),
    ("t͡ɕʰ", Ch),
    ("f", F),
    ("s", S),
    ("h", H),
    ("m", M),
    ("n", N),
    ("ŋ", Ng),
    ("l", L),
    ("r", Rr),
    ("w", W),
    ("j", Y),
];
/// A diphthong precedes its first vowel.
const VOWELS: [(&str, VowelQuality); 12] = [
    ("ia̯", VowelQuality::Ia),
    ("ɯa̯", VowelQuality::Eua),
    ("ua̯", VowelQuality::Ua),
    ("i", VowelQuality::I),
    ("ɯ", VowelQuality::Eu),
    ("u", VowelQuality::U),
    ("e", VowelQuality::E),
    ("ɤ", VowelQuality::Oe),
    ("o", VowelQuality::O),
    ("ɛ", VowelQuality::Ae),
    ("a", VowelQuality::A),
    ("ɔ", VowelQuality::Aw),
];
const CODAS: [(&str, Coda); 8] = [
    ("p", Coda::P),
    ("t", Coda::T),
    ("k", Coda::K),
    ("m", Coda::M),
    ("n", Coda::N),
    ("ŋ", Coda::Ng),
    ("j", Coda::Y),
    ("w", Coda::W),
];
/// They end each syllable.
const TONE_LETTERS: [char; 5] = ['˥', '˦', '˧', '˨', '˩'];
const MAX_WORD_LENGTH: usize = 25;
/// A known word costs 1.
const UNKNOWN_LETTER_COST: usize = 10;

pub struct ThaiLexicon {
    syllables_by_word: FxHashMap<String, Vec<ForeignSyllable>>,
}

impl ThaiLexicon {
    /// Each line of `table` is a word, a tab, and its IPA segments with spaces between them.
    pub fn parse(table: &str) -> Self {
        let rows = table.lines().filter_map(|line| line.split_once('\t'));
        let parse_word = |(word, ipa): (&str, &str)| {
            let syllables = ipa.split(TONE_LETTERS).filter_map(parse_syllable);
            (word.to_owned(), syllables.collect())
        };
        Self {
            syllables_by_word: rows
                // A single letter is listed with its name.
                .filter(|(word, _)| word.chars().count() > 1)
                .unique_by(|&(word, _)| word)
                .map(parse_word)
                .collect(),
        }
    }

    /// Splits `text` into the fewest words. `None` stands for a run of letters that is in no word.
    pub fn parse_text(&self, text: &str) -> Vec<Option<ForeignSyllable>> {
        let letters = text
            .chars()
            .filter(|letter| ('ก'..='๎').contains(letter))
            .collect_vec();
        // The cost and the syllables of each prefix of `letters`.
        let mut prefixes = vec![(0, Vec::new())];
        for end in 1..=letters.len() {
            let (cost, syllables) = &prefixes[end - 1];
            let mut best = (cost + UNKNOWN_LETTER_COST, syllables.clone());
            if syllables.last() != Some(&None) {
                best.1.push(None);
            }
            for start in end.saturating_sub(MAX_WORD_LENGTH)..end {
                let (cost, syllables) = &prefixes[start];
                let word = String::from_iter(&letters[start..end]);
                if let Some(word_syllables) = self.syllables_by_word.get(&word)
                    && cost + 1 < best.0
                {
                    best = (cost + 1, syllables.clone());
                    best.1.extend(word_syllables.iter().cloned().map(Some));
                }
            }
            prefixes.push(best);
        }
        prefixes.swap_remove(letters.len()).1
    }
}

fn parse_syllable(ipa: &str) -> Option<ForeignSyllable> {
    let segments = ipa.split_whitespace().collect_vec();
    let vowel_index = segments
        .iter()
        .position(|segment| strip_prefix(segment, &VOWELS).is_some())?;
    let (onset, rime) = (&segments[..vowel_index], segments[vowel_index..].concat());
    let (quality, rest) = strip_prefix(&rime, &VOWELS)?;
    Some(ForeignSyllable {
        onset: onset
            .iter()
            .filter_map(|segment| get_value(segment, &ONSETS))
            .collect(),
        vowel: Vowel {
            quality,
            is_long: rest.starts_with('ː') || rime.contains("a̯"),
        },
        coda: strip_prefix(rest.trim_start_matches('ː'), &CODAS).map(|(coda, _)| coda),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    const LEXICON: &str = "ตา\tt aː ˧\nตาก\tt aː k̚ ˨˩\nกลม\tk l o m ˧\nเรือน\tr ɯ a̯ n ˧\n";

    fn transcribe_text(text: &str) -> Vec<Vec<Phone>> {
        let syllables = ThaiLexicon::parse(LEXICON).parse_text(text).into_iter();
        syllables
            .map(|syllable| syllable.map_or(Vec::new(), |syllable| syllable.list_phones()))
            .collect()
    }

    #[test]
    fn prefers_a_split_that_leaves_no_letter_over() {
        assert_eq!(
            transcribe_text("ตากลม"),
            [vec![T, A], vec![K, L, O, FinalM]]
        );
    }

    #[test]
    fn reads_a_diphthong_before_a_coda() {
        assert_eq!(transcribe_text("เรือน"), [[Rr, Eu, A, FinalN]]);
    }

    #[test]
    fn an_unknown_word_is_one_syllable_without_phones() {
        assert_eq!(transcribe_text("ฝันตา"), [vec![], vec![T, A]]);
    }
}
