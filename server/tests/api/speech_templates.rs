use champa_server::audio::encode_m4a;
use champa_server::audio::recordings::{Recording, RecordingId};
use champa_server::language::Language::Lo;
use champa_server::speech::list_vocabulary;

use crate::support::speech::{
    LAO_PHRASE, UNLISTED_SENTENCE, recognize_text, start_speech_app, synthesize_speech,
};
use crate::support::{TestApp, read_json, wait_until};

async fn wait_until_template_count(app: &TestApp, text: &str, template_count: usize) {
    wait_until("the templates are rebuilt", async || {
        let candidates = app.state.speech.get_recognizer().unwrap().candidates;
        candidates.iter().any(|candidate| {
            candidate.entry.text == text && candidate.templates.len() == template_count
        })
    })
    .await;
}

#[tokio::test]
async fn health_has_no_pending_templates_after_the_build() {
    let app = start_speech_app().await;

    assert_eq!(
        read_json(app.get("/health").await).await["pendingTemplateCount"],
        0
    );
}

#[tokio::test]
async fn recognizes_an_imported_phrase_without_a_restart() {
    let app = start_speech_app().await;
    app.environment.write_content_file(
        "phrases/daily.tsv",
        &format!("zh\tlao\ten\n我明天想去学校\t{UNLISTED_SENTENCE}\tI want to go to school\n"),
    );

    app.import_content().await;
    wait_until_template_count(&app, UNLISTED_SENTENCE, 2).await;

    assert_eq!(
        recognize_text(&app, Lo, UNLISTED_SENTENCE).await["text"],
        UNLISTED_SENTENCE
    );
}

#[tokio::test]
async fn an_imported_recording_becomes_a_third_template_without_a_restart() {
    let app = start_speech_app().await;
    let samples = synthesize_speech(&app, Lo, LAO_PHRASE).await;
    let recording = Recording {
        m4a: encode_m4a(&samples).await.unwrap(),
        credit: "Test speaker".to_owned(),
    };

    app.state
        .recordings
        .save_recording(&RecordingId::new(Lo, LAO_PHRASE), &recording)
        .unwrap();
    wait_until_template_count(&app, LAO_PHRASE, 3).await;

    assert_eq!(
        recognize_text(&app, Lo, LAO_PHRASE).await["text"],
        LAO_PHRASE
    );
}

#[tokio::test]
async fn a_second_build_reads_every_template_from_the_cache() {
    let app = start_speech_app().await;
    let recognizer = app.state.speech.get_recognizer().unwrap();
    let content = app.state.content();
    let entries = list_vocabulary(
        &content.translator,
        &content.language.phrases,
        &content.courses,
    );

    let candidates = recognizer
        .builder
        .build_candidates(entries, |_| panic!("a batch was synthesised"))
        .await;

    assert_eq!(candidates.unwrap().len(), recognizer.candidates.len());
}
