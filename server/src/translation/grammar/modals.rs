pub(super) const RULES: super::RuleFile = super::include_rules!("modals.rules");
