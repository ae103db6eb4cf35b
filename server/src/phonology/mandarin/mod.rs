mod readings;
mod sandhi;
mod syllable;

use readings::{Sentence, look_up_readings};
pub use syllable::{MandarinTone, PinyinSyllable};

/// Returns the reading of each character of each word of one sentence, `None` where the
/// character is not Chinese.
pub fn transcribe_chinese_words(words: &[impl AsRef<str>]) -> Vec<Vec<Option<PinyinSyllable>>> {
    let sentence = Sentence::from_words(words);
    let mut readings = look_up_readings(&sentence);
    sandhi::apply_yi_bu_sandhi(&sentence, &mut readings);
    let mut readings = readings.into_iter();
    words
        .iter()
        .map(|word| {
            readings
                .by_ref()
                .take(word.as_ref().chars().count())
                .collect()
        })
        .collect()
}

/// Returns the pinyin of each word of one sentence. Neighbouring words decide readings such as
/// 我得 (děi) and 两只 (zhī), so prefer this to `convert_to_pinyin` word by word.
pub fn convert_words_to_pinyin(words: &[impl AsRef<str>]) -> Vec<String> {
    words
        .iter()
        .zip(transcribe_chinese_words(words))
        .map(|(word, readings)| format_word(word.as_ref(), &readings))
        .collect()
}

/// Returns the pinyin of one word, such as "yínháng". Characters of other scripts are kept.
pub fn convert_to_pinyin(word: &str) -> String {
    convert_words_to_pinyin(&[word]).concat()
}

fn format_word(word: &str, readings: &[Option<PinyinSyllable>]) -> String {
    let mut pinyin = String::new();
    for (character, reading) in word.chars().zip(readings) {
        let Some(syllable) = reading else {
            pinyin.push(character);
            continue;
        };
        if pinyin.ends_with(char::is_alphabetic) && syllable.letters.starts_with(['a', 'e', 'o']) {
            pinyin.push('\'');
        }
        pinyin.push_str(&syllable.to_string());
    }
    pinyin
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Each case is a sentence with spaces between its words, and the expected pinyin.
    #[track_caller]
    fn assert_pinyin(cases: &[(&str, &str)]) {
        for (sentence, expected) in cases {
            let words: Vec<_> = sentence.split(' ').collect();
            assert_eq!(convert_words_to_pinyin(&words).join(" "), *expected);
        }
    }

    #[test]
    fn tone_marks_go_on_the_main_vowel() {
        assert_pinyin(&[
            ("多少", "duōshǎo"),
            ("水牛", "shuǐniú"),
            ("绿豆", "lǜdòu"),
            ("学", "xué"),
        ]);
    }

    #[test]
    fn polyphones_follow_their_word() {
        assert_pinyin(&[
            ("银行", "yínháng"),
            ("自行车", "zìxíngchē"),
            ("睡觉", "shuìjiào"),
            ("长", "cháng"),
            ("村长", "cūnzhǎng"),
            ("还钱", "huánqián"),
        ]);
    }

    #[test]
    fn polyphones_follow_neighbouring_words() {
        assert_pinyin(&[
            ("我 得 走 了", "wǒ děi zǒu le"),
            ("跑 得 快", "pǎo de kuài"),
            ("两 只 鸡", "liǎng zhī jī"),
        ]);
    }

    #[test]
    fn a_table_entry_does_not_split_a_word() {
        assert_pinyin(&[("我 得到", "wǒ dédào"), ("你 的 确认", "nǐ de quèrèn")]);
    }

    #[test]
    fn neutral_tones_have_no_mark() {
        assert_pinyin(&[("东西", "dōngxi"), ("便宜", "piányi"), ("桌子", "zhuōzi")]);
    }

    #[test]
    fn yi_and_bu_change_tone_with_the_next_syllable() {
        assert_pinyin(&[
            ("不 要", "bú yào"),
            ("不 好", "bù hǎo"),
            ("一 个", "yí gè"),
            ("一起", "yìqǐ"),
        ]);
    }

    #[test]
    fn yi_keeps_its_tone_as_a_digit_or_ordinal() {
        assert_pinyin(&[
            ("第一 次", "dìyī cì"),
            ("十一 个", "shíyī gè"),
            ("一月", "yīyuè"),
            ("星期一 去", "xīngqīyī qù"),
        ]);
    }

    #[test]
    fn er_is_a_suffix_unless_it_means_child() {
        assert_pinyin(&[("哪儿", "nǎr"), ("儿子", "érzi"), ("女儿", "nǚ'ér")]);
    }

    #[test]
    fn other_scripts_are_kept() {
        assert_eq!(convert_to_pinyin("SIM卡"), "SIMkǎ");
    }
}
