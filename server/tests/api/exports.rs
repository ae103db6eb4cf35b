use serde_json::{Value, json};
use tempfile::TempDir;

use crate::support::{TestApp, TestEnvironment};
use crate::translate::translate_text;

async fn run_export(environment: &TestEnvironment, subcommand: &str) -> String {
    let directory = TempDir::new().unwrap();
    let path = directory.path().join("generated/export.json");
    let status = environment
        .create_command(subcommand)
        .arg(&path)
        .env_remove("DATABASE_URL")
        .status()
        .await;
    assert!(status.unwrap().success());
    std::fs::read_to_string(path).unwrap()
}

async fn export_json(environment: &TestEnvironment, subcommand: &str) -> Value {
    serde_json::from_str(&run_export(environment, subcommand).await).unwrap()
}

fn find_record<'a>(records: &'a Value, zh: &str) -> &'a Value {
    records
        .as_array()
        .unwrap()
        .iter()
        .find(|record| record["zh"] == zh)
        .unwrap()
}

fn find_first_example<'a>(dictionary: &'a Value, zh: &str) -> &'a Value {
    let index = &find_record(&dictionary["entries"], zh)["examples"][0];
    &dictionary["phrases"][index.as_u64().unwrap() as usize]
}

#[tokio::test]
async fn the_committed_openapi_document_is_current() {
    let document = run_export(&TestApp::builder(), "export-openapi").await;

    assert!(
        document == std::fs::read_to_string("openapi.json").unwrap(),
        "run `npm run generate`"
    );
}

#[tokio::test]
async fn the_dictionary_export_is_deterministic() {
    let environment = TestApp::builder();

    let first = run_export(&environment, "export-dictionary").await;

    assert!(first == run_export(&environment, "export-dictionary").await);
}

#[tokio::test]
async fn the_dictionary_prefers_the_sense_that_translate_returns() {
    let app = TestApp::start().await;

    let entries = &export_json(&app.environment, "export-dictionary").await["entries"];

    assert_eq!(translate_text(&app, "lo-zh", "ກິນ").await["target"], "吃");
    assert_eq!(find_record(entries, "吃")["preferred"], "both");
    assert_eq!(find_record(entries, "喝")["preferred"], "zh-lo");
}

#[tokio::test]
async fn a_dictionary_example_is_a_phrase_that_uses_the_word() {
    let dictionary = export_json(&TestApp::builder(), "export-dictionary").await;

    let example = find_first_example(&dictionary, "芒果");

    assert_eq!(example["zh"], "芒果多少钱？");
}

#[tokio::test]
async fn a_course_sentence_is_an_example_outside_the_phrasebook() {
    let dictionary = export_json(&TestApp::builder().with_course(), "export-dictionary").await;

    let example = find_first_example(&dictionary, "市场");

    assert_eq!(example["zh"], "去市场。");
    assert_eq!(example["topic"], Value::Null);
}

#[tokio::test]
async fn a_course_sentence_has_aligned_words() {
    let dictionary = export_json(&TestApp::builder().with_course(), "export-dictionary").await;

    let sentence = find_first_example(&dictionary, "市场");

    assert_eq!(sentence["laoTokens"][1][0], "市场");
}

#[tokio::test]
async fn an_example_file_adds_sentences_that_are_never_matched() {
    let examples = "zh\tlao\ten\n我买咖啡。\tຂ້ອຍຊື້ກາເຟ\tI buy coffee.\n";
    let environment = TestApp::builder().with_content_file("examples/food.tsv", examples);

    let dictionary = export_json(&environment, "export-dictionary").await;

    let example = find_first_example(&dictionary, "咖啡");
    assert_eq!(example["zh"], "我买咖啡。");
    assert_eq!(example["zhKeys"], json!([]));
}

#[tokio::test]
async fn a_wording_of_two_phrases_is_a_key_of_only_one() {
    let environment = TestApp::builder().with_content_file(
        "phrases/social.tsv",
        "zh\tlao\ten\n早上好！\tສະບາຍດີ\tGood morning!\n",
    );

    let phrases = &export_json(&environment, "export-dictionary").await["phrases"];

    assert_eq!(find_record(phrases, "你好！")["laoKeys"], json!(["ສະບາຍດີ"]));
    assert_eq!(find_record(phrases, "早上好！")["laoKeys"], json!([]));
}

#[tokio::test]
async fn the_starter_unit_holds_only_the_words_of_the_first_unit() {
    let environment =
        TestApp::builder().with_config(|config| config.content_directory = "content".into());

    let manifest = export_json(&environment, "export-starter-unit").await;

    let word_ids: Vec<_> = manifest["words"]
        .as_array()
        .unwrap()
        .iter()
        .map(|word| &word["id"])
        .collect();
    assert_eq!(manifest["units"].as_array().unwrap().len(), 1);
    assert_eq!(json!(word_ids), manifest["units"][0]["wordIds"]);
}
