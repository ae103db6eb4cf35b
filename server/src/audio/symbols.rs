//! Replaces the currency signs and unit symbols around an amount with spoken words.

use crate::language::Language;

/// A symbol, its Chinese word and its Lao word.
type SymbolRow = (&'static str, &'static str, &'static str);

const CURRENCY_SIGNS: &[SymbolRow] = &[
    ("₭", "基普", "ກີບ"),
    ("¥", "元", "ຢວນ"),
    ("￥", "元", "ຢວນ"),
    ("$", "美元", "ໂດລາ"),
    ("฿", "泰铢", "ບາດ"),
    ("€", "欧元", "ເອີໂຣ"),
];

const UNIT_SYMBOLS: &[SymbolRow] = &[
    ("kg", "公斤", "ກິໂລ"),
    ("g", "克", "ກຣາມ"),
    ("mg", "毫克", "ມິນລີກຣາມ"),
    ("ml", "毫升", "ມິນລີລິດ"),
    ("mL", "毫升", "ມິນລີລິດ"),
    ("KG", "公斤", "ກິໂລ"),
    ("MG", "毫克", "ມິນລີກຣາມ"),
    ("ML", "毫升", "ມິນລີລິດ"),
    ("L", "升", "ລິດ"),
    ("mcg", "微克", "ໄມໂຄຣກຣາມ"),
    // The micro sign, and the Greek letter that keyboards also give for it.
    ("\u{b5}g", "微克", "ໄມໂຄຣກຣາມ"),
    ("\u{3bc}g", "微克", "ໄມໂຄຣກຣາມ"),
    ("km", "公里", "ກິໂລແມັດ"),
    ("m", "米", "ແມັດ"),
    ("cm", "厘米", "ຊັງຕີແມັດ"),
    ("mm", "毫米", "ມິນລີແມັດ"),
    ("°C", "度", "ອົງສາ"),
    ("℃", "度", "ອົງສາ"),
    DEGREE,
];

const DEGREE: SymbolRow = ("°", "度", "ອົງສາ");
const BELOW_ZERO: SymbolRow = ("-", "零下", "ລົບ");

/// Both languages say the currency after the amount: ¥18 becomes 18元.
pub fn spell_out_symbols(text: &str, language: Language) -> String {
    let mut output = String::new();
    let mut rest = text;
    while let Some((before, amount, after)) = split_at_amount(rest) {
        let (currency, before) = strip_preceding_sign(before, language).unwrap_or(("", before));
        let (unit, after) = strip_following_symbol(after, language).unwrap_or(("", after));
        // The hyphen of 2°C-8°C directly follows an amount, and makes a range.
        let is_range = !output.is_empty() && before.trim_start() == "-";
        let (sign, before) = strip_minus_sign(before, unit, language)
            .filter(|_| !is_range)
            .unwrap_or(("", before));
        output.extend([before, sign, amount, currency, unit]);
        rest = after;
    }
    output + rest
}

/// Returns the text before the first amount or range, that amount, and the text after it.
fn split_at_amount(text: &str) -> Option<(&str, &str, &str)> {
    const SEPARATORS: [char; 4] = ['.', ',', '-', '~'];
    let is_digit = |character: char| character.is_ascii_digit();
    let (before, tail) = text.split_at(text.find(is_digit)?);
    let amount = tail
        .split(|character| {
            !(is_digit(character) || SEPARATORS.contains(&character) || character == '万')
        })
        .next()?
        .trim_end_matches(SEPARATORS);
    Some((before, amount, &tail[amount.len()..]))
}

fn strip_preceding_sign(text: &str, language: Language) -> Option<(&'static str, &str)> {
    CURRENCY_SIGNS.iter().find_map(|row @ (sign, ..)| {
        Some((get_word(row, language), text.trim_end().strip_suffix(sign)?))
    })
}

/// Before anything but a temperature, a hyphen is more often a dash or a bullet.
fn strip_minus_sign<'a>(
    text: &'a str,
    unit: &str,
    language: Language,
) -> Option<(&'static str, &'a str)> {
    let rest = text.strip_suffix(['-', '−'])?;
    (unit == get_word(&DEGREE, language)).then_some((get_word(&BELOW_ZERO, language), rest))
}

fn strip_following_symbol(text: &str, language: Language) -> Option<(&'static str, &str)> {
    CURRENCY_SIGNS
        .iter()
        .chain(UNIT_SYMBOLS)
        .find_map(|row @ (symbol, ..)| {
            let rest = text.trim_start_matches(' ').strip_prefix(symbol)?;
            let is_whole_symbol = !rest.starts_with(|next: char| next.is_ascii_alphanumeric());
            is_whole_symbol.then_some((get_word(row, language), rest))
        })
}

fn get_word(&(_, zh, lao): &SymbolRow, language: Language) -> &'static str {
    match language {
        Language::Zh => zh,
        Language::Lo => lao,
    }
}
