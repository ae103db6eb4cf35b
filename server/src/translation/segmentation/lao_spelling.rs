//! Where a Lao word can end, and which spellings people use for the same word.

use crate::text::script::{is_lao, is_lao_leading_vowel, is_lao_tone_mark};

/// Shorter words differ by exactly the marks that folding removes: ໄກ (far), ໃກ້ (near).
const MIN_LOOSE_MATCH_LENGTH: usize = 4;

/// Maps letters that writers confuse to one of them, and drops tone marks.
pub fn fold_spelling(character: char) -> Option<char> {
    match character {
        'ຣ' => Some('ລ'),
        'ໃ' => Some('ໄ'),
        '\u{0EB5}' => Some('\u{0EB4}'),
        '\u{0EB7}' => Some('\u{0EB6}'),
        '\u{0EB9}' => Some('\u{0EB8}'),
        _ if is_lao_tone_mark(character) => None,
        _ => Some(character),
    }
}

/// Whether `typed` may stand for `standard`, given that both fold to the same spelling.
pub fn is_spelling_variant(typed: &str, standard: &str) -> bool {
    let get_letters = |word: &str| word.replace(is_lao_tone_mark, "").replace('ຣ', "ລ");
    let letters = get_letters(typed);
    let has_same_tones = typed
        .matches(is_lao_tone_mark)
        .eq(standard.matches(is_lao_tone_mark));
    let omits_tones = !typed.contains(is_lao_tone_mark) && letters == get_letters(standard);
    // People leave tone marks out, but rarely add one: ຂ້າໝູ (kill a pig) is not ຂາໝູ (pork leg).
    let adds_tones =
        typed.matches(is_lao_tone_mark).count() > standard.matches(is_lao_tone_mark).count();
    has_same_tones
        || omits_tones
        || (!adds_tones && letters.chars().count() >= MIN_LOOSE_MATCH_LENGTH)
}

/// Whether a cut at `offset` leaves every Lao vowel and mark with its consonant.
pub fn is_word_boundary(text: &str, offset: usize) -> bool {
    let (before, after) = text.split_at(offset);
    let splits_syllable = before.ends_with(is_lao_leading_vowel)
        || after
            .starts_with(|character| is_following_vowel(character) || is_lao_tone_mark(character));
    !(splits_syllable && before.ends_with(is_lao) && after.starts_with(is_lao))
}

pub fn has_vowel(text: &str) -> bool {
    let mut following_letters = text.chars().skip(1);
    text.starts_with(is_lao_leading_vowel)
        || following_letters.any(|letter| is_following_vowel(letter) || matches!(letter, 'ອ' | 'ວ'))
}

fn is_following_vowel(character: char) -> bool {
    matches!(character, '\u{0EB0}'..='\u{0EBD}' | '\u{0ECC}' | '\u{0ECD}')
}
