pub(super) const RULES: super::RuleFile = super::include_rules!("noun_phrases.rules");
