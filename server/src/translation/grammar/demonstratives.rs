//! Demonstratives and other determiners.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("demonstratives.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::assert_equivalent;

    #[test]
    fn moves_a_demonstrative_with_its_classifier() {
        assert_equivalent("这本书很贵", "ປຶ້ມຫົວນີ້ແພງຫຼາຍ");
    }

    #[test]
    fn puts_a_demonstrative_outside_a_quantity() {
        assert_equivalent("那三本书", "ປຶ້ມສາມຫົວນັ້ນ");
    }

    #[test]
    fn translates_which() {
        assert_equivalent("你买哪本书", "ເຈົ້າຊື້ປຶ້ມຫົວໃດ");
    }
}
