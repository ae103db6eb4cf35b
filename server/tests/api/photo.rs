use std::fs;
use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use reqwest::Response;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};

use crate::support::{TestApp, assert_error, read_json};

const MENU_PATH: &str = "../e2e/fixtures/menu.jpg";
const LEXICON: &str = "zh\tlao\ten\tpos\tclass\tclassifier\tpreferred
菜单\tລາຍການອາຫານ\tmenu\tn\tdocument
木瓜沙拉\tຕຳໝາກຫຸ່ງ\tpapaya salad\tn\tfood
烤鸡\tປີ້ງໄກ່\tgrilled chicken\tn\tfood
凉拌猪肉末\tລາບໝູ\tpork laap\tn\tfood
炒饭\tເຂົ້າຜັດ\tfried rice\tn\tfood
糯米饭\tເຂົ້າໜຽວ\tsticky rice\tn\tfood
餐厅\tຮ້ານອາຫານ\trestaurant\tn\tplace
";
const MENU_TEXTS: [&str; 6] = [
    "ລາຍການອາຫານ",
    "ຕຳໝາກຫຸ່ງ 25.000 ກີບ",
    "ປີ້ງໄກ່ 60.000 ກີບ",
    "ລາບໝູ 45.000 ກີບ",
    "ເຂົ້າຜັດ 35.000 ກີບ",
    "ເຂົ້າໜຽວ 10.000 ກີບ",
];

fn read_fixture(name: &str) -> Vec<u8> {
    fs::read(format!("tests/fixtures/photos/{name}.jpg")).unwrap()
}

fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

/// Returns a tiny file whose header declares a square of `side_pixels`.
pub fn create_jpeg_with_declared_size(side_pixels: u16) -> Vec<u8> {
    let mut jpeg = encode_image(&DynamicImage::new_luma8(8, 8), ImageFormat::Jpeg);
    let frame_offset = jpeg
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    jpeg[frame_offset + 5..][..4].copy_from_slice([side_pixels.to_be_bytes(); 2].as_flattened());
    jpeg
}

async fn post_photo(app: &TestApp, image: Vec<u8>, direction: &'static str) -> Response {
    let form = Form::new()
        .part("image", Part::bytes(image))
        .text("direction", direction);
    app.post_multipart("/photo", form).await
}

async fn start_with_models() -> TestApp {
    TestApp::builder()
        .with_config(|config| config.ocr_model_directory = "models/ocr".into())
        .with_content_file("lexicon/menu.tsv", LEXICON)
        .start()
        .await
}

async fn translate_photo(image: Vec<u8>, direction: &'static str) -> Vec<Value> {
    let body = read_json(post_photo(&start_with_models().await, image, direction).await).await;
    body["blocks"].as_array().unwrap().clone()
}

async fn read_source_texts(image: Vec<u8>) -> Vec<Value> {
    get_fields(&translate_photo(image, "zh-lo").await, "sourceText")
}

fn get_fields(blocks: &[Value], name: &str) -> Vec<Value> {
    blocks.iter().map(|block| block[name].clone()).collect()
}

#[tokio::test]
async fn translates_each_dish_of_a_lao_menu_with_its_price() {
    let blocks = translate_photo(fs::read(MENU_PATH).unwrap(), "zh-lo").await;

    assert_eq!(get_fields(&blocks, "index"), [0, 1, 2, 3, 4, 5]);
    assert_eq!(get_fields(&blocks, "sourceText"), MENU_TEXTS);
    assert_eq!(blocks[2]["targetText"], "烤鸡 60,000基普");
}

#[tokio::test]
async fn reads_exactly_the_printed_numbers_of_long_lao_lines() {
    let texts = json!(read_source_texts(read_fixture("lao_notice")).await).to_string();

    let numbers: Vec<_> = texts
        .split(|character: char| !character.is_ascii_digit() && character != ':')
        .filter(|number| !number.is_empty())
        .collect();
    assert_eq!(numbers, ["60", "20", "18:30"], "{texts}");
}

#[tokio::test]
async fn separates_the_digit_one_from_a_number_only_at_a_space() {
    let texts = read_source_texts(read_fixture("prices_with_ones")).await;

    for (index, expected) in [" 15.000 ", " 110.000 ", " 1 25.000 "].iter().enumerate() {
        let text = texts[index].as_str().unwrap();
        assert!(text.contains(expected), "{text}");
    }
}

#[tokio::test]
async fn locates_a_block_in_pixels_of_a_large_upload() {
    let enlarged = image::open(MENU_PATH).unwrap().thumbnail_exact(2400, 3200);

    let blocks = translate_photo(encode_image(&enlarged, ImageFormat::Png), "zh-lo").await;

    for (field, expected) in [("x", 610), ("y", 540), ("w", 1270), ("h", 190)] {
        let actual = blocks[0]["box"][field].as_u64().unwrap();
        assert!(actual.abs_diff(expected) < 50, "{field} is {actual}");
    }
}

#[tokio::test]
async fn reads_a_sideways_or_upside_down_photo() {
    let menu = image::open(MENU_PATH).unwrap();
    for turned in [menu.rotate90(), menu.rotate180(), menu.rotate270()] {
        assert_eq!(
            read_source_texts(encode_image(&turned, ImageFormat::Png)).await,
            MENU_TEXTS
        );
    }
}

#[tokio::test]
async fn pairs_the_prices_of_a_tilted_two_column_menu() {
    let expected = [
        "今日菜单",
        "宫保鸡丁 38元",
        "麻婆豆腐 22元",
        "牛肉面 25元",
        "蛋炒饭 15元",
        "酸辣汤 18元",
        "烤鱼 116元",
        "啤酒 12元",
        "绿茶 6元",
    ];
    assert_eq!(
        read_source_texts(read_fixture("two_column_menu")).await,
        expected
    );
}

#[tokio::test]
async fn reads_vertical_chinese_from_right_to_left() {
    assert_eq!(
        read_source_texts(read_fixture("vertical_sign")).await,
        ["欢迎光临", "小心地滑"]
    );
}

#[tokio::test]
async fn reads_lao_chinese_and_digits_within_one_line() {
    let texts = read_source_texts(read_fixture("mixed_menu")).await;
    assert_eq!(texts[5], "ເຂົ້າໜຽວ 糯米饭 54,000 ກີບ");
}

#[tokio::test]
async fn translates_each_block_by_its_script_and_labels_thai_and_khmer() {
    let blocks = translate_photo(read_fixture("multilingual_sign"), "lo-zh").await;

    assert_eq!(
        get_fields(&blocks, "sourceLanguage"),
        ["lo", "zh", "en", "unsupported", "unsupported"]
    );
    assert_eq!(
        get_fields(&blocks, "targetText"),
        ["餐厅", "ຮ້ານອາຫານ", "ຮ້ານອາຫານ", "", ""]
    );
}

#[tokio::test]
async fn returns_no_blocks_for_a_photo_without_text() {
    assert!(read_source_texts(read_fixture("no_text")).await.is_empty());
}

#[tokio::test]
async fn accepts_images_of_extreme_shapes() {
    let app = start_with_models().await;
    for (width, height) in [(1, 1), (20_000, 1), (1, 20_000)] {
        let image = encode_image(&DynamicImage::new_luma8(width, height), ImageFormat::Png);
        assert_eq!(
            read_json(post_photo(&app, image, "zh-lo").await).await,
            json!({"blocks": []})
        );
    }
}

#[tokio::test]
async fn rejects_an_empty_truncated_or_non_image_upload() {
    let app = start_with_models().await;
    let jpeg = read_fixture("vertical_sign");
    let png = encode_image(&image::load_from_memory(&jpeg).unwrap(), ImageFormat::Png);
    for upload in [
        &[],
        b"%PDF-1.7".as_slice(),
        &jpeg[..jpeg.len() / 2],
        &png[..png.len() / 2],
    ] {
        assert_error(
            post_photo(&app, upload.to_vec(), "zh-lo").await,
            422,
            "invalid_image",
        )
        .await;
    }
}

#[tokio::test]
async fn rejects_over_25_megapixels_from_the_header() {
    let jpeg = create_jpeg_with_declared_size(5001);

    let response = post_photo(&TestApp::start().await, jpeg, "zh-lo").await;

    assert_error(response, 422, "image_too_large").await;
}

#[tokio::test]
async fn rejects_an_unknown_direction() {
    let response = post_photo(
        &TestApp::start().await,
        read_fixture("vertical_sign"),
        "zh-th",
    )
    .await;
    assert_error(response, 422, "invalid_field").await;
}

#[tokio::test]
async fn names_the_missing_models() {
    let response = post_photo(
        &TestApp::start().await,
        read_fixture("vertical_sign"),
        "zh-lo",
    )
    .await;

    let message = assert_error(response, 503, "engine_unavailable").await;
    assert!(message.contains("lao.traineddata"), "{message}");
}
