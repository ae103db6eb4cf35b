//! The fonts, logo and illustrations of the lessons.

use std::collections::HashMap;
use std::fs;
use std::path::Path;
use std::sync::Arc;

use anyhow::{Context, Result};
use itertools::Itertools;
use resvg::usvg::fontdb::{Database, FaceInfo, Family, Query, Source, Weight};
use resvg::usvg::{FontdbResolver, Options, Resolvers, Tree};

use crate::courses::builder::MissingPrerequisites;
use crate::hashing::{hash_bytes, hash_value};

const BUNDLED_FONT_FILES: [&str; 3] = [
    "fonts/NotoSansLaoLooped-Bold.ttf",
    "fonts/NotoSans-Regular.ttf",
    "fonts/Lexend-Regular.ttf",
];
/// The first is Debian's fonts-noto-cjk; the last comes with macOS.
pub const CHINESE_FAMILIES: [&str; 4] = [
    "Noto Sans CJK SC",
    "Noto Sans SC",
    "Source Han Sans SC",
    "Hiragino Sans GB",
];

#[derive(Clone)]
pub struct Artwork {
    pub logo: Arc<str>,
    /// SVG elements in a box of 32 by 32, by icon name.
    illustrations: Arc<HashMap<String, String>>,
    fonts: Arc<FontdbResolver>,
    font_hashes: Vec<String>,
}

impl Artwork {
    pub fn load(asset_directory: &Path) -> Result<Self> {
        let read_asset = |name: &str| {
            let path = asset_directory.join(name);
            fs::read(&path)
                .with_context(|| MissingPrerequisites(vec![format!("ASSET_DIRECTORY/{name}")]))
        };
        // Only these faces are loaded, so other installed fonts cannot change a frame.
        let mut fonts = Database::new();
        for name in BUNDLED_FONT_FILES {
            fonts.load_font_data(read_asset(name)?);
        }
        let chinese_face = load_chinese_face().with_context(|| {
            MissingPrerequisites(vec![format!("the font {}", CHINESE_FAMILIES[0])])
        })?;
        fonts.push_face_info(chinese_face);
        Ok(Self {
            logo: String::from_utf8(read_asset("logo.svg")?)?.into(),
            illustrations: Arc::new(serde_json::from_slice(&read_asset(
                "generated/illustrations.json",
            )?)?),
            font_hashes: fonts
                .faces()
                .filter_map(|face| fonts.with_face_data(face.id, |data, _| hash_bytes(data)))
                .collect(),
            fonts: Arc::new(FontdbResolver::new(move || fonts)),
        })
    }

    pub fn get_illustration(&self, name: &str) -> Result<&str> {
        let markup = self.illustrations.get(name).map(String::as_str);
        markup.with_context(|| format!("illustrations.json lacks `{name}`; run `npm run generate`"))
    }

    /// Hashes the fonts, the logo and the named illustrations.
    pub fn hash_with_illustrations(&self, names: &[&str]) -> String {
        let illustrations = names
            .iter()
            .map(|name| self.illustrations.get(*name))
            .collect_vec();
        hash_value(&(&self.font_hashes, &*self.logo, illustrations))
    }

    pub fn parse_svg(&self, svg: &str) -> Result<Tree> {
        let resolvers = Resolvers {
            font: self.fonts.as_ref(),
            ..Resolvers::default()
        };
        Ok(Tree::from_str(svg, &Options::default(), &resolvers)?)
    }
}

/// Reads the font into memory, because resvg would otherwise copy its file for every text.
fn load_chinese_face() -> Option<FaceInfo> {
    let mut system_fonts = Database::new();
    system_fonts.load_system_fonts();
    let id = system_fonts.query(&Query {
        families: &CHINESE_FAMILIES.map(Family::Name),
        weight: Weight::BOLD,
        ..Query::default()
    })?;
    let data = system_fonts.with_face_data(id, |data, _| data.to_vec())?;
    Some(FaceInfo {
        source: Source::Binary(Arc::new(data)),
        ..system_fonts.face(id)?.clone()
    })
}
