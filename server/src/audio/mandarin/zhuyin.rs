//! Converts pinyin to zhuyin, in which gcin-voice names its directories.

/// Two-letter initials precede the one-letter initials that they start with.
const INITIALS: [(&str, &str); 21] = [
    ("zh", "ㄓ"),
    ("ch", "ㄔ"),
    ("sh", "ㄕ"),
    ("b", "ㄅ"),
    ("p", "ㄆ"),
    ("m", "ㄇ"),
    ("f", "ㄈ"),
    ("d", "ㄉ"),
    ("t", "ㄊ"),
    ("n", "ㄋ"),
    ("l", "ㄌ"),
    ("g", "ㄍ"),
    ("k", "ㄎ"),
    ("h", "ㄏ"),
    ("j", "ㄐ"),
    ("q", "ㄑ"),
    ("x", "ㄒ"),
    ("r", "ㄖ"),
    ("z", "ㄗ"),
    ("c", "ㄘ"),
    ("s", "ㄙ"),
];

/// `letters` is one pinyin syllable without its tone.
pub fn convert_to_zhuyin(letters: &str) -> Option<String> {
    let (initial, initial_symbol) = INITIALS
        .into_iter()
        .find(|(initial, _)| letters.starts_with(initial))
        .unwrap_or_default();
    let final_symbols = match (initial, &letters[initial.len()..]) {
        ("zh" | "ch" | "sh" | "r" | "z" | "c" | "s", "i") => "",
        ("j" | "q" | "x", rime) if rime.starts_with('u') => {
            convert_final(&rime.replacen('u', "ü", 1))?
        }
        (_, rime) => convert_final(rime)?,
    };
    Some([initial_symbol, final_symbols].concat())
}

fn convert_final(letters: &str) -> Option<&'static str> {
    Some(match letters {
        "a" => "ㄚ",
        "o" => "ㄛ",
        "e" => "ㄜ",
        "ai" => "ㄞ",
        "ei" => "ㄟ",
        "ao" => "ㄠ",
        "ou" => "ㄡ",
        "an" => "ㄢ",
        "en" => "ㄣ",
        "ang" => "ㄤ",
        "eng" => "ㄥ",
        "er" => "ㄦ",
        "i" | "yi" => "ㄧ",
        "ia" | "ya" => "ㄧㄚ",
        "yo" => "ㄧㄛ",
        "ie" | "ye" => "ㄧㄝ",
        "iao" | "yao" => "ㄧㄠ",
        "iu" | "you" => "ㄧㄡ",
        "ian" | "yan" => "ㄧㄢ",
        "in" | "yin" => "ㄧㄣ",
        "iang" | "yang" => "ㄧㄤ",
        "ing" | "ying" => "ㄧㄥ",
        "u" | "wu" => "ㄨ",
        "ua" | "wa" => "ㄨㄚ",
        "uo" | "wo" => "ㄨㄛ",
        "uai" | "wai" => "ㄨㄞ",
        "ui" | "wei" => "ㄨㄟ",
        "uan" | "wan" => "ㄨㄢ",
        "un" | "wen" => "ㄨㄣ",
        "uang" | "wang" => "ㄨㄤ",
        "ong" | "weng" => "ㄨㄥ",
        "ü" | "yu" => "ㄩ",
        "üe" | "yue" => "ㄩㄝ",
        "üan" | "yuan" => "ㄩㄢ",
        "ün" | "yun" => "ㄩㄣ",
        "iong" | "yong" => "ㄩㄥ",
        _ => return None,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn converts_initial_and_final() {
        assert_eq!(convert_to_zhuyin("zhuang").unwrap(), "ㄓㄨㄤ");
    }

    #[test]
    fn omits_the_vowel_of_a_syllabic_sibilant() {
        assert_eq!(convert_to_zhuyin("shi").unwrap(), "ㄕ");
    }

    #[test]
    fn reads_u_after_a_palatal_as_a_front_vowel() {
        assert_eq!(convert_to_zhuyin("xue").unwrap(), "ㄒㄩㄝ");
        assert_eq!(convert_to_zhuyin("jiu").unwrap(), "ㄐㄧㄡ");
    }

    #[test]
    fn rejects_an_interjection_without_a_vowel() {
        assert_eq!(convert_to_zhuyin("n"), None);
    }
}
