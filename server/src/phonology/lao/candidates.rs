//! Lists every syllable that can start at a letter. Lao has no syllable separator, so each
//! candidate has a cost that grows with how unusual its spelling is.

use super::letters::{DOTTED_CIRCLE, Letter, ToneMark};
use super::spelling::{
    CodaRule, ConsonantClass, VOWEL_SPELLINGS, VowelSpelling, parse_consonant, parse_loanword_coda,
    parse_native_coda,
};
use super::syllable::{Coda, Consonant, Onset, Vowel};
use crate::text::script::is_lao_leading_vowel;

const SUBSCRIPT_LO: char = '\u{0EBC}';

const SYLLABLE_COST: u32 = 10;
const TWO_LETTER_ONSET_COST: u32 = 1;
const LOANWORD_COST: u32 = 4;
const MISPLACED_TONE_MARK_COST: u32 = 6;
const BARE_CONSONANT_COST: u32 = 30;

/// ກ before ວາ is ambiguous: ດີ|ກວ່າ but ຫາກ|ວ່າ. These syllables settle it.
const PREFERRED_SYLLABLES: [&str; 7] = ["ກວາ", "ກວາງ", "ກວາດ", "ຫາກ", "ຈາກ", "ນຶກ", "ສຶກ"];
const PREFERRED_SYLLABLE_DISCOUNT: u32 = 2;

#[derive(Clone, Copy, Debug)]
pub struct Candidate {
    pub letter_count: usize,
    pub cost: u32,
    pub onset: Onset,
    pub class: ConsonantClass,
    /// `None` for a consonant that is written without a vowel.
    pub vowel: Option<Vowel>,
    pub coda: Option<Coda>,
}

pub fn list_candidates(letters: &[Letter]) -> Vec<Candidate> {
    let prefix = letters
        .first()
        .map(|letter| letter.character)
        .filter(|&character| is_lao_leading_vowel(character));
    let onset_index = usize::from(prefix.is_some());
    let Some(consonant) = match_consonant(letters, onset_index) else {
        return Vec::new();
    };
    let mut candidates = Vec::new();
    for onset in std::iter::once(consonant).chain(extend_onset(consonant, letters, onset_index)) {
        for spelling in VOWEL_SPELLINGS
            .iter()
            .filter(|spelling| spelling.prefix == prefix)
        {
            if let Some(open_syllable) = append_vowel(onset, letters, spelling) {
                candidates.extend(close_without_coda_letter(open_syllable, spelling.coda_rule));
                candidates.extend(append_coda(open_syllable, letters, spelling.coda_rule));
            }
        }
    }
    for candidate in &mut candidates {
        if is_preferred(&letters[..candidate.letter_count]) {
            candidate.cost -= PREFERRED_SYLLABLE_DISCOUNT;
        }
    }
    if prefix.is_none() {
        candidates.push(Candidate {
            cost: BARE_CONSONANT_COST,
            ..consonant
        });
    }
    candidates
}

fn match_consonant(letters: &[Letter], onset_index: usize) -> Option<Candidate> {
    let (consonant, class) = parse_consonant(letters.get(onset_index)?.character)?;
    Some(Candidate {
        letter_count: onset_index + 1,
        cost: SYLLABLE_COST,
        onset: Onset {
            consonant,
            is_labialized: false,
        },
        class,
        vowel: None,
        coda: None,
    })
}

/// Reads a second onset letter: a sonorant after ຫ, the glide ວ, or the liquid of a loanword
/// cluster, which Lao speakers do not pronounce.
fn extend_onset(
    mut candidate: Candidate,
    letters: &[Letter],
    onset_index: usize,
) -> Option<Candidate> {
    use Consonant::{B, D, F, K, Kh, M, P, Ph, S, T, Th, W};
    let consonant = candidate.onset.consonant;
    let has_prefix = onset_index > 0;
    // In ໂທລະສັບ and ເສລີ the liquid has its own vowel, which does not complete ໂ◌ະ or ເ◌ີ.
    let is_next_syllable = has_prefix
        && letters
            .get(onset_index + 2)
            .is_some_and(|letter| matches!(letter.character, 'ະ'..='\u{0EB5}'));
    let can_precede_liquid =
        !is_next_syllable && matches!(consonant, K | Kh | D | T | Th | B | P | Ph | F | S);
    match (
        letters[onset_index].character,
        letters.get(onset_index + 1)?.character,
    ) {
        ('ຫ', SUBSCRIPT_LO) => candidate.onset.consonant = Consonant::L,
        ('ຫ', sonorant @ ('ງ' | 'ຍ' | 'ນ' | 'ມ' | 'ລ' | 'ຣ' | 'ວ')) => {
            candidate.onset.consonant = parse_consonant(sonorant)?.0;
        }
        (_, 'ວ') if !matches!(consonant, B | P | Ph | F | M | W) => {
            candidate.onset.is_labialized = true
        }
        (_, 'ຣ' | SUBSCRIPT_LO) if can_precede_liquid => {}
        // Without a vowel prefix, ລ starts its own syllable: ຄລີນິກ is kha-líi-nik.
        (_, 'ລ') if can_precede_liquid && has_prefix => candidate.cost += LOANWORD_COST,
        _ => return None,
    }
    candidate.letter_count += 1;
    candidate.cost += TWO_LETTER_ONSET_COST;
    Some(candidate)
}

fn append_vowel(
    mut candidate: Candidate,
    letters: &[Letter],
    spelling: &VowelSpelling,
) -> Option<Candidate> {
    for character in spelling.suffix.chars() {
        let letter = letters
            .get(candidate.letter_count)
            .filter(|letter| letter.character == character)?;
        if letter.tone_mark.is_some() && parse_consonant(character).is_some() {
            candidate.cost += MISPLACED_TONE_MARK_COST;
        }
        candidate.letter_count += 1;
    }
    candidate.vowel = Some(spelling.vowel);
    Some(candidate)
}

fn close_without_coda_letter(candidate: Candidate, rule: CodaRule) -> Option<Candidate> {
    match rule {
        CodaRule::Absent | CodaRule::Optional => Some(candidate),
        CodaRule::Implied(coda) => Some(Candidate {
            coda: Some(coda),
            ..candidate
        }),
        CodaRule::Required => None,
    }
}

fn append_coda(mut candidate: Candidate, letters: &[Letter], rule: CodaRule) -> Option<Candidate> {
    if !matches!(rule, CodaRule::Optional | CodaRule::Required) {
        return None;
    }
    let letter = letters.get(candidate.letter_count)?;
    candidate.letter_count += 1;
    if letter.character == DOTTED_CIRCLE {
        return Some(candidate);
    }
    let native_coda = parse_native_coda(letter.character);
    let coda = native_coda.or_else(|| parse_loanword_coda(letter.character))?;
    if native_coda.is_none() {
        candidate.cost += LOANWORD_COST;
    }
    let has_native_tone_mark = letters[..candidate.letter_count]
        .iter()
        .any(|letter| matches!(letter.tone_mark, Some(ToneMark::Ek | ToneMark::Tho)));
    if letter.tone_mark.is_some() || (coda.is_stop() && has_native_tone_mark) {
        candidate.cost += MISPLACED_TONE_MARK_COST;
    }
    candidate.coda = Some(coda);
    Some(candidate)
}

fn is_preferred(letters: &[Letter]) -> bool {
    PREFERRED_SYLLABLES.iter().any(|syllable| {
        syllable
            .chars()
            .eq(letters.iter().map(|letter| letter.character))
    })
}
