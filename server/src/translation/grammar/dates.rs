pub(super) const RULES: super::RuleFile = super::include_rules!("dates.rules");
