use reqwest::Response;
use serde_json::{Value, json};

use crate::support::{TestApp, assert_error, read_json};

async fn request_translation(app: &TestApp, direction: &str, text: &str) -> Response {
    app.post_json("/translate", &json!({"direction": direction, "text": text}))
        .await
}

pub async fn translate_text(app: &TestApp, direction: &str, text: &str) -> Value {
    read_json(request_translation(app, direction, text).await).await
}

#[tokio::test]
async fn translate_returns_a_stored_phrase_for_any_of_its_wordings() {
    let app = TestApp::start().await;

    let result = translate_text(&app, "zh-lo", "什么价").await;

    assert_eq!(result["target"], "ລາຄາເທົ່າໃດ?");
    assert_eq!(result["translationMethod"], "phrasebook");
}

#[tokio::test]
async fn translate_assembles_a_sentence_that_is_in_no_content_file() {
    let app = TestApp::start().await;

    let result = translate_text(&app, "zh-lo", "我想买芒果").await;

    assert_eq!(result["target"], "ຂ້ອຍຢາກຊື້ໝາກມ່ວງ");
    assert_eq!(result["translationMethod"], "rules");
}

#[tokio::test]
async fn translate_gives_the_pinyin_of_a_chinese_result() {
    let app = TestApp::start().await;

    let result = translate_text(&app, "lo-zh", "ຂ້ອຍຊື້ກາເຟ").await;

    assert_eq!(result["roman"], "wǒ mǎi kāfēi");
}

#[tokio::test]
async fn translate_links_each_token_to_its_lexicon_entry() {
    let app = TestApp::start().await;
    let content = app.state.content();
    let entry = content
        .language
        .lexicon
        .iter()
        .find(|entry| entry.zh == "咖啡")
        .unwrap();

    let result = translate_text(&app, "zh-lo", "买咖啡").await;

    assert_eq!(
        result["tokens"][1],
        json!({"source": "咖啡", "target": "ກາເຟ", "entryId": entry.id})
    );
}

#[tokio::test]
async fn translate_suggests_three_phrases_other_than_the_input() {
    let lexicon = "zh\tlao\ten\tpos\tclass\n钱\tເງິນ\tmoney\tn\tmoney\n";
    let app = TestApp::builder()
        .with_content_file("lexicon/money.tsv", lexicon)
        .start()
        .await;

    let result = translate_text(&app, "zh-lo", "多少钱").await;

    let phrases = result["phrases"].as_array().unwrap();
    assert_eq!(phrases.len(), 3);
    assert!(phrases.iter().all(|phrase| phrase["zh"] != "多少钱？"));
}

#[tokio::test]
async fn translate_keeps_and_marks_an_unknown_word() {
    let app = TestApp::start().await;

    let result = translate_text(&app, "zh-lo", "我买榴莲").await;

    assert_eq!(result["unknownWords"], json!(["榴莲"]));
    assert!(result["target"].as_str().unwrap().contains("榴莲"));
}

#[tokio::test]
async fn translate_returns_an_empty_target_when_nothing_is_known() {
    let app = TestApp::start().await;

    assert_eq!(translate_text(&app, "zh-lo", "榴莲").await["target"], "");
}

#[tokio::test]
async fn translate_counts_code_points_not_bytes_or_utf16_units() {
    let app = TestApp::start().await;

    let response = request_translation(&app, "zh-lo", &"😀".repeat(500)).await;

    assert_eq!(response.status(), 200);
}

#[tokio::test]
async fn translate_rejects_text_over_500_code_points() {
    let app = TestApp::start().await;

    let response = request_translation(&app, "zh-lo", &"水".repeat(501)).await;

    let message = assert_error(response, 422, "text_too_long").await;
    assert_eq!(message, "text has 501 code points; the maximum is 500");
}

#[tokio::test]
async fn translate_rejects_text_of_only_whitespace_and_zero_width_characters() {
    let app = TestApp::start().await;

    let response = request_translation(&app, "zh-lo", " \u{200b}\n\u{3000}").await;

    assert_error(response, 422, "empty_text").await;
}

#[tokio::test]
async fn translate_rejects_a_nul_character() {
    let app = TestApp::start().await;

    assert_error(
        request_translation(&app, "zh-lo", "水\0").await,
        422,
        "invalid_text",
    )
    .await;
}

#[tokio::test]
async fn translate_rejects_an_unknown_direction() {
    let app = TestApp::start().await;

    assert_error(
        request_translation(&app, "zh-th", "水").await,
        422,
        "invalid_field",
    )
    .await;
}
