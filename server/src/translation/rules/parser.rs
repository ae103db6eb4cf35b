//! Parses the rule notation, and rejects a rule that could lose a word.

use anyhow::{Context, Result, bail, ensure};
use rustc_hash::FxHashMap;

use super::condition::Condition;
use super::pattern::{Element, Pattern};
use super::{ItemSource, OutputItem, Rule};
use crate::translation::chunk::WordKey;
use crate::translation::tags::{Category, Feature, TagSet};

/// Holds the named sets that earlier lines have defined.
#[derive(Default)]
pub struct RuleParser {
    sets: FxHashMap<&'static str, Condition>,
}

impl RuleParser {
    pub fn define_set(&mut self, name: &'static str, definition: &'static str) -> Result<()> {
        let condition = self.parse_condition(definition)?;
        ensure!(
            self.sets.insert(name, condition).is_none(),
            "set {name} is defined twice"
        );
        Ok(())
    }

    pub fn parse_rule(&self, line: &'static str) -> Result<Rule> {
        let (pattern_text, output_text) = line.split_once("=>").context("the rule has no `=>`")?;
        let mut pattern = self.parse_pattern(pattern_text)?;
        let output: Vec<_> = output_text
            .split_whitespace()
            .map(|item| parse_output_item(item, pattern.captures.len()))
            .collect::<Result<_>>()?;
        for (index, elements) in pattern.captures.iter().enumerate() {
            let use_count = output
                .iter()
                .filter(|item| item.source == ItemSource::Capture(index))
                .count();
            pattern.elements[elements.clone()]
                .iter_mut()
                .try_for_each(|element| restrict_capture(element, use_count))
                .with_context(|| format!("capture ${}", index + 1))?;
        }
        let head_index = output_text
            .split_whitespace()
            .position(|item| item.starts_with('@'));
        if let Some(ItemSource::Capture(index)) = head_index.map(|index| output[index].source) {
            let elements = &pattern.elements[pattern.captures[index].clone()];
            ensure!(
                elements.iter().any(Element::is_required),
                "the head @{} can match no chunk",
                index + 1
            );
        }
        Ok(Rule {
            pattern,
            output,
            head_index,
        })
    }

    /// Parses `(CONTEXT) CAPTURE... (CONTEXT)`. A capture is an element, or several in brackets.
    fn parse_pattern(&self, text: &'static str) -> Result<Pattern> {
        let (mut elements, mut captures) = (Vec::new(), Vec::new());
        let mut group_start = None;
        for (index, token) in text.split_whitespace().enumerate() {
            elements.push(self.parse_element(token.trim_matches(['(', ')', '[', ']']))?);
            if token.starts_with(['(', '[']) {
                group_start = Some(index);
            }
            if token.ends_with(')') {
                group_start = None;
            } else if token.ends_with(']') || group_start.is_none() {
                captures.push(group_start.take().unwrap_or(index)..index + 1);
            }
        }
        ensure!(
            captures.is_sorted_by(|left, right| left.end == right.start),
            "context separates two captures"
        );
        let has_required_capture = captures
            .iter()
            .cloned()
            .flatten()
            .any(|index| elements[index].is_required());
        ensure!(
            has_required_capture,
            "the pattern can match without capturing a chunk"
        );
        Ok(Pattern::new(elements, captures))
    }

    fn parse_element(&self, text: &'static str) -> Result<Element> {
        let condition_text = text.trim_end_matches(['?', '*', '+']);
        let count = match &text[condition_text.len()..] {
            "" => 1..=1,
            "?" => 0..=1,
            "*" => 0..=usize::MAX,
            "+" => 1..=usize::MAX,
            quantifier => bail!("unknown quantifier `{quantifier}`"),
        };
        Ok(Element {
            condition: self.parse_condition(condition_text)?,
            count,
            excluded_tags: TagSet::default(),
        })
    }

    fn parse_condition(&self, text: &'static str) -> Result<Condition> {
        let parse_parts = |separator| {
            text.split(separator)
                .map(|part| self.parse_condition(part))
                .collect::<Result<_>>()
        };
        Ok(if text.contains('|') {
            Condition::from_alternatives(parse_parts('|')?)
        } else if text.contains('&') {
            Condition::All(parse_parts('&')?)
        } else if let Some(negated) = text.strip_prefix('!') {
            Condition::Not(Box::new(self.parse_condition(negated)?))
        } else if let Some(tag) = text.strip_prefix('~').filter(|tag| !tag.is_empty()) {
            Condition::PossibleTags(parse_tag(tag)?)
        } else if text == "same" {
            Condition::Repetition
        } else if text.starts_with(|character: char| character.is_ascii_uppercase()) {
            self.sets
                .get(text)
                .with_context(|| format!("unknown set {text}"))?
                .clone()
        } else if text.starts_with(|character: char| character.is_ascii_lowercase()) {
            Condition::Tags(parse_tag(text)?)
        } else {
            Condition::Words(vec![WordKey::new(text)])
        })
    }
}

/// Keeps a capture inside the clause, and lets a rule delete only single words that it names.
fn restrict_capture(element: &mut Element, use_count: usize) -> Result<()> {
    ensure!(use_count <= 1, "the output uses it {use_count} times");
    element.excluded_tags = TagSet::from(Category::Start) | Category::End;
    if use_count == 0 {
        let is_named = matches!(element.condition, Condition::Repetition)
            || element.condition.find_required_words().is_some();
        ensure!(
            is_named,
            "the output omits it, but it is not a list of words"
        );
        element.excluded_tags = element.excluded_tags | Feature::Merged;
    }
    Ok(())
}

/// Parses `SOURCE[=TRANSLATION][~CAPTURE][+TAG]...`.
fn parse_output_item(text: &'static str, capture_count: usize) -> Result<OutputItem> {
    let parse_capture = |number: &str| {
        let number = number
            .parse::<usize>()
            .ok()
            .filter(|number| (1..=capture_count).contains(number));
        number
            .map(|number| number - 1)
            .with_context(|| format!("`{text}` names no capture"))
    };
    let (rest, tags) = split_suffix(text, '+');
    let (rest, classifier_capture) = split_suffix(rest, '~');
    let (source, translation) = split_suffix(rest, '=');
    Ok(OutputItem {
        source: match source.strip_prefix(['$', '@']) {
            Some(number) => ItemSource::Capture(parse_capture(number)?),
            None => ItemSource::Literal(source),
        },
        translation,
        classifier_capture: classifier_capture.map(parse_capture).transpose()?,
        tags: tags
            .into_iter()
            .flat_map(|tags| tags.split('+'))
            .map(parse_tag)
            .collect::<Result<_>>()?,
    })
}

fn split_suffix(text: &str, separator: char) -> (&str, Option<&str>) {
    text.split_once(separator)
        .map_or((text, None), |(prefix, suffix)| (prefix, Some(suffix)))
}

fn parse_tag(name: &str) -> Result<TagSet> {
    name.parse()
        .with_context(|| format!("unknown tag `{name}`"))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error(line: &'static str) -> String {
        format!(
            "{:#}",
            RuleParser::default().parse_rule(line).err().expect(line)
        )
    }

    #[test]
    fn rejects_a_rule_that_drops_an_unnamed_word() {
        assert_eq!(
            get_error("neg v => $2"),
            "capture $1: the output omits it, but it is not a list of words"
        );
    }

    #[test]
    fn rejects_a_reference_to_context() {
        assert_eq!(get_error("(neg) v => $2"), "`$2` names no capture");
    }

    #[test]
    fn rejects_a_head_that_can_be_empty() {
        assert_eq!(
            get_error("adj? n => $2 @1"),
            "the head @1 can match no chunk"
        );
    }

    #[test]
    fn rejects_an_unknown_tag() {
        assert!(get_error("verb => $1").starts_with("unknown tag `verb`"));
    }

    #[test]
    fn rejects_a_pattern_that_can_capture_nothing() {
        assert_eq!(
            get_error("(v) n? => $1"),
            "the pattern can match without capturing a chunk"
        );
    }
}
