//! Splits Lao text into letters. A tone mark is stored on the letter before it, so that vowel
//! spellings match wherever the mark was typed.

const CANCELLATION_MARK: char = '\u{0ECC}';
/// Stands for a consonant where a vowel is cited alone, as in ◌າ and ◌ັ◌.
pub const DOTTED_CIRCLE: char = '◌';

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ToneMark {
    Ek,
    Tho,
    Ti,
    Chattawa,
}

#[derive(Clone, Copy, Debug)]
pub struct Letter {
    pub character: char,
    pub byte_offset: usize,
    pub tone_mark: Option<ToneMark>,
}

pub fn is_lao_letter(character: char) -> bool {
    matches!(character, 'ກ'..='\u{0ECD}' | 'ໜ' | 'ໝ' | DOTTED_CIRCLE)
}

/// Returns the pronounced letters of `text`: a letter under the cancellation mark is omitted.
pub fn split_letters(text: &str) -> Vec<Letter> {
    let mut letters: Vec<Letter> = Vec::new();
    for (byte_offset, character) in text.char_indices() {
        if let Some(tone_mark) = parse_tone_mark(character) {
            if let Some(letter) = letters.last_mut() {
                letter.tone_mark = Some(tone_mark);
            }
        } else if character == CANCELLATION_MARK {
            letters.pop_if(|letter| matches!(letter.character, '\u{0EB4}' | '\u{0EB8}'));
            letters.pop();
        } else {
            letters.push(Letter {
                character,
                byte_offset,
                tone_mark: None,
            });
        }
    }
    letters
}

fn parse_tone_mark(character: char) -> Option<ToneMark> {
    match character {
        '\u{0EC8}' => Some(ToneMark::Ek),
        '\u{0EC9}' => Some(ToneMark::Tho),
        '\u{0ECA}' => Some(ToneMark::Ti),
        '\u{0ECB}' => Some(ToneMark::Chattawa),
        _ => None,
    }
}
