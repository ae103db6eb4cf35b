//! The transfer grammar. Each family of rules has a `.rules` file and a module with its tests.

mod adverbs;
mod aspect;
mod classifiers;
mod comparison;
mod complements;
mod conjunctions;
mod copula;
mod dates;
mod degree;
mod demonstratives;
mod modals;
mod negation;
mod noun_phrases;
mod positions;
mod prepositions;
mod questions;
mod requests;
mod senses;
mod voice;

use std::sync::LazyLock;

use anyhow::{Context, Result};
use strum::EnumString;

use super::rules::{Rule, RuleParser, RuleSet};
use crate::language::Direction;

/// The passes over a clause, in order. Small phrases are built first.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, EnumString)]
#[strum(serialize_all = "snake_case")]
enum Stage {
    Features,
    Categories,
    Senses,
    Words,
    Quantities,
    Times,
    Adjectives,
    Nouns,
    Positions,
    Determiners,
    Modifiers,
    Coordination,
    Subordinates,
    Prepositions,
    Predicates,
    Adjuncts,
    Modals,
    Particles,
}

struct RuleFile {
    name: &'static str,
    text: &'static str,
}

macro_rules! include_rules {
    ($name:literal) => {
        RuleFile {
            name: $name,
            text: include_str!($name),
        }
    };
}
use include_rules;

/// Within a stage, rules apply in the order of this list, then in the order of their lines.
const RULE_FILES: [RuleFile; 22] = [
    senses::SETS,
    senses::CATEGORIES,
    senses::CHINESE_SENSES,
    senses::LAO_SENSES,
    questions::RULES,
    negation::RULES,
    complements::RULES,
    dates::RULES,
    classifiers::RULES,
    demonstratives::RULES,
    degree::RULES,
    noun_phrases::RULES,
    positions::RULES,
    conjunctions::RULES,
    comparison::RULES,
    voice::RULES,
    copula::RULES,
    prepositions::RULES,
    modals::RULES,
    adverbs::RULES,
    aspect::RULES,
    requests::RULES,
];

static ZH_LO_RULES: LazyLock<RuleSet> = LazyLock::new(|| compile_rules(Direction::ZhLo));
static LO_ZH_RULES: LazyLock<RuleSet> = LazyLock::new(|| compile_rules(Direction::LoZh));

pub fn load_rules() {
    LazyLock::force(&ZH_LO_RULES);
    LazyLock::force(&LO_ZH_RULES);
}

pub fn get_rules(direction: Direction) -> &'static RuleSet {
    match direction {
        Direction::ZhLo => &ZH_LO_RULES,
        Direction::LoZh => &LO_ZH_RULES,
    }
}

/// The files are compiled in, so a syntax error fails every test of the engine.
fn compile_rules(direction: Direction) -> RuleSet {
    let mut reader = GrammarReader::default();
    for file in RULE_FILES {
        reader.section = None;
        for (index, line) in file.text.lines().enumerate() {
            if let Err(error) = reader.read_line(line) {
                panic!("{}:{}: {error:#}", file.name, index + 1);
            }
        }
    }
    reader
        .rules
        .retain(|((rule_direction, _), _)| *rule_direction == direction);
    reader.rules.sort_by_key(|((_, stage), _)| *stage);
    RuleSet::new(reader.rules.into_iter().map(|(_, rule)| rule).collect())
}

type Section = (Direction, Stage);

#[derive(Default)]
struct GrammarReader {
    parser: RuleParser,
    section: Option<Section>,
    rules: Vec<(Section, Rule)>,
}

impl GrammarReader {
    fn read_line(&mut self, line: &'static str) -> Result<()> {
        let line = line.split('#').next().unwrap_or_default().trim();
        if let Some(header) = line.strip_prefix("== ") {
            let (direction, stage) = header
                .split_once(' ')
                .context("a header is `== DIRECTION STAGE`")?;
            self.section = Some((
                (direction.parse()).with_context(|| format!("unknown direction `{direction}`"))?,
                (stage.parse()).with_context(|| format!("unknown stage `{stage}`"))?,
            ));
        } else if let Some((name, definition)) = line.split_once(" = ") {
            self.parser.define_set(name, definition)?;
        } else if !line.is_empty() {
            let section = self.section.context("the rule precedes every header")?;
            self.rules.push((section, self.parser.parse_rule(line)?));
        }
        Ok(())
    }
}
