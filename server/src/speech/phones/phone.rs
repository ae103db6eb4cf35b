//! The sounds of Lao, of Mandarin and of the languages that the classifier is trained on.

use strum::EnumCount;

/// Named by the romanisation of Lao. The order is that of the classifier's outputs.
#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumCount)]
pub enum Phone {
    Silence,
    P,
    T,
    K,
    Ph,
    Th,
    Kh,
    B,
    D,
    G,
    /// /tɕ/
    J,
    /// /tɕʰ/
    Ch,
    Ts,
    Tsh,
    F,
    S,
    Sh,
    H,
    V,
    Z,
    M,
    N,
    Ny,
    Ng,
    L,
    /// A trill or a tap.
    Rr,
    /// The /r/ of Mandarin or southern Vietnamese.
    R,
    W,
    Y,
    FinalM,
    FinalN,
    FinalW,
    FinalY,
    FinalP,
    FinalT,
    FinalK,
    I,
    /// /y/
    Ue,
    /// /ɯ/
    Eu,
    U,
    E,
    /// /ɤ/ or /ə/
    Oe,
    O,
    /// /ɛ/
    Ae,
    A,
    /// /ɔ/
    Aw,
}

impl Phone {
    pub fn is_vowel(self) -> bool {
        use Phone::{A, Ae, Aw, E, Eu, I, O, Oe, U, Ue};
        matches!(self, I | Ue | Eu | U | E | Oe | O | Ae | A | Aw)
    }

    pub fn is_voiced(self) -> bool {
        use Phone::{B, D, FinalM, FinalN, FinalW, FinalY, G, L, M, N, Ng, Ny, R, Rr, V, W, Y, Z};
        self.is_vowel()
            || matches!(self, B | D | G | V | Z)
            || matches!(self, M | N | Ny | Ng | L | Rr | R | W | Y)
            || matches!(self, FinalM | FinalN | FinalW | FinalY)
    }
}
