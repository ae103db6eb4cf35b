//! The spelling rules of Lao: what each letter stands for, and how a syllable gets its tone.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::letters::{DOTTED_CIRCLE, ToneMark};
use super::syllable::VowelQuality::{A, Ae, Aw, E, Eu, Eua, I, Ia, O, Oe, U, Ua};
use super::syllable::{Coda, Consonant, LaoTone, Vowel, VowelQuality, is_checked_rime};
use CodaRule::{Absent, Implied, Optional, Required};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ConsonantClass {
    High,
    Mid,
    Low,
}

/// Whether a coda letter follows a vowel spelling.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CodaRule {
    Absent,
    Optional,
    Required,
    /// The spelling includes the coda, as ຳ includes /m/.
    Implied(Coda),
}

pub struct VowelSpelling {
    /// The letter written before the onset.
    pub prefix: Option<char>,
    /// The letters written above, below and after the onset.
    pub suffix: &'static str,
    pub vowel: Vowel,
    pub coda_rule: CodaRule,
}

impl VowelSpelling {
    const fn new(
        prefix: Option<char>,
        suffix: &'static str,
        quality: VowelQuality,
        is_long: bool,
        coda_rule: CodaRule,
    ) -> Self {
        Self {
            prefix,
            suffix,
            vowel: Vowel { quality, is_long },
            coda_rule,
        }
    }
}

const LONG: bool = true;
const SHORT: bool = false;

/// Of two spellings that match the same letters, the earlier one wins: ເມຍ is /mia/, not /meːj/.
pub const VOWEL_SPELLINGS: &[VowelSpelling] = &[
    VowelSpelling::new(None, "ັຽ", Ia, SHORT, Required),
    VowelSpelling::new(None, "ຽ", Ia, LONG, Required),
    VowelSpelling::new(None, "ົວະ", Ua, SHORT, Absent),
    VowelSpelling::new(None, "ົວ", Ua, LONG, Absent),
    VowelSpelling::new(None, "ັວ", Ua, SHORT, Required),
    VowelSpelling::new(None, "ວ", Ua, LONG, Required),
    VowelSpelling::new(Some('ເ'), "ັຍ", Ia, SHORT, Absent),
    VowelSpelling::new(Some('ເ'), "ັຽະ", Ia, SHORT, Absent),
    VowelSpelling::new(Some('ເ'), "ັຽ", Ia, LONG, Absent),
    VowelSpelling::new(Some('ເ'), "ຍ", Ia, LONG, Absent),
    VowelSpelling::new(Some('ເ'), "ຽ", Ia, LONG, Absent),
    VowelSpelling::new(Some('ເ'), "ຶອ", Eua, SHORT, Optional),
    VowelSpelling::new(Some('ເ'), "ືອ", Eua, LONG, Optional),
    VowelSpelling::new(None, "ະ", A, SHORT, Absent),
    VowelSpelling::new(None, "ັ", A, SHORT, Required),
    VowelSpelling::new(None, "າ", A, LONG, Optional),
    VowelSpelling::new(None, "ຳ", A, SHORT, Implied(Coda::M)),
    VowelSpelling::new(None, "\u{0ECD}າ", A, SHORT, Implied(Coda::M)),
    VowelSpelling::new(None, "ິ", I, SHORT, Optional),
    VowelSpelling::new(None, "ີ", I, LONG, Optional),
    VowelSpelling::new(None, "ຶ", Eu, SHORT, Optional),
    VowelSpelling::new(None, "ື", Eu, LONG, Optional),
    VowelSpelling::new(None, "ຸ", U, SHORT, Optional),
    VowelSpelling::new(None, "ູ", U, LONG, Optional),
    VowelSpelling::new(None, "ົ", O, SHORT, Required),
    VowelSpelling::new(None, "ໍ", Aw, LONG, Absent),
    VowelSpelling::new(None, "ອ", Aw, LONG, Required),
    VowelSpelling::new(None, "ັອ", Aw, SHORT, Required),
    VowelSpelling::new(Some('ເ'), "ະ", E, SHORT, Absent),
    VowelSpelling::new(Some('ເ'), "ັ", E, SHORT, Required),
    VowelSpelling::new(Some('ເ'), "", E, LONG, Optional),
    VowelSpelling::new(Some('ເ'), "າະ", Aw, SHORT, Absent),
    VowelSpelling::new(Some('ເ'), "ິ", Oe, SHORT, Optional),
    VowelSpelling::new(Some('ເ'), "ີ", Oe, LONG, Optional),
    VowelSpelling::new(Some('ເ'), "ົາ", A, SHORT, Implied(Coda::W)),
    VowelSpelling::new(Some('ແ'), "ະ", Ae, SHORT, Absent),
    VowelSpelling::new(Some('ແ'), "ັ", Ae, SHORT, Required),
    VowelSpelling::new(Some('ແ'), "", Ae, LONG, Optional),
    VowelSpelling::new(Some('ໂ'), "ະ", O, SHORT, Absent),
    VowelSpelling::new(Some('ໂ'), "", O, LONG, Optional),
    VowelSpelling::new(Some('ໄ'), "", A, SHORT, Implied(Coda::Y)),
    VowelSpelling::new(Some('ໄ'), "ຍ", A, SHORT, Implied(Coda::Y)),
    VowelSpelling::new(Some('ໃ'), "", A, SHORT, Implied(Coda::Y)),
];

pub fn get_consonant_class(character: char) -> Option<ConsonantClass> {
    parse_consonant(character).map(|(_, class)| class)
}

pub fn parse_consonant(character: char) -> Option<(Consonant, ConsonantClass)> {
    use ConsonantClass::{High, Low, Mid};
    Some(match character {
        'ກ' => (Consonant::K, Mid),
        'ຂ' => (Consonant::Kh, High),
        'ຄ' => (Consonant::Kh, Low),
        'ງ' => (Consonant::Ng, Low),
        'ຈ' => (Consonant::J, Mid),
        'ສ' => (Consonant::S, High),
        'ຊ' => (Consonant::S, Low),
        'ຍ' => (Consonant::Ny, Low),
        'ດ' => (Consonant::D, Mid),
        'ຕ' => (Consonant::T, Mid),
        'ຖ' => (Consonant::Th, High),
        'ທ' => (Consonant::Th, Low),
        'ນ' => (Consonant::N, Low),
        'ໜ' => (Consonant::N, High),
        'ບ' => (Consonant::B, Mid),
        'ປ' => (Consonant::P, Mid),
        'ຜ' => (Consonant::Ph, High),
        'ພ' => (Consonant::Ph, Low),
        'ຝ' => (Consonant::F, High),
        'ຟ' => (Consonant::F, Low),
        'ມ' => (Consonant::M, Low),
        'ໝ' => (Consonant::M, High),
        'ຢ' => (Consonant::Y, Mid),
        'ລ' | 'ຣ' => (Consonant::L, Low),
        'ວ' => (Consonant::W, Low),
        'ຫ' => (Consonant::H, High),
        'ຮ' => (Consonant::H, Low),
        'ອ' | DOTTED_CIRCLE => (Consonant::GlottalStop, Mid),
        _ => return None,
    })
}

/// The eight final consonants of modern spelling.
pub fn parse_native_coda(character: char) -> Option<Coda> {
    Some(match character {
        'ກ' => Coda::K,
        'ດ' => Coda::T,
        'ບ' => Coda::P,
        'ງ' => Coda::Ng,
        'ນ' => Coda::N,
        'ມ' => Coda::M,
        'ຍ' => Coda::Y,
        'ວ' => Coda::W,
        _ => return None,
    })
}

/// Final consonants of loanwords and of older spelling.
pub fn parse_loanword_coda(character: char) -> Option<Coda> {
    Some(match character {
        'ຂ' | 'ຄ' => Coda::K,
        'ຈ' | 'ສ' | 'ຊ' | 'ຕ' | 'ຖ' | 'ທ' => Coda::T,
        'ປ' | 'ພ' | 'ຟ' => Coda::P,
        'ລ' | 'ຣ' => Coda::N,
        'ຽ' => Coda::Y,
        _ => return None,
    })
}

pub fn derive_tone(
    class: ConsonantClass,
    tone_mark: Option<ToneMark>,
    vowel: Vowel,
    coda: Option<Coda>,
) -> LaoTone {
    let is_checked = is_checked_rime(vowel, coda);
    let is_low_class = class == ConsonantClass::Low;
    match tone_mark {
        Some(ToneMark::Ek) => LaoTone::MidLevel,
        Some(ToneMark::Tho) if class == ConsonantClass::High => LaoTone::LowFalling,
        Some(ToneMark::Tho) => LaoTone::HighFalling,
        Some(ToneMark::Ti) => LaoTone::HighRising,
        Some(ToneMark::Chattawa) => LaoTone::LowRising,
        None => match (is_checked, vowel.is_long, is_low_class) {
            (false, _, false) => LaoTone::LowRising,
            (false, _, true) | (true, false, false) => LaoTone::HighRising,
            (true, false, true) => LaoTone::MidLevel,
            (true, true, false) => LaoTone::LowFalling,
            (true, true, true) => LaoTone::HighFalling,
        },
    }
}
