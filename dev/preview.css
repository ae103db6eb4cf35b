@font-face {
  font-family: Lexend-Regular;
  src: url('../assets/fonts/Lexend-Regular.ttf');
}
@font-face {
  font-family: Lexend-SemiBold;
  src: url('../assets/fonts/Lexend-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Regular;
  src: url('../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSansLaoLooped-Regular;
  src: url('../assets/fonts/NotoSansLaoLooped-Regular.ttf');
}
@font-face {
  font-family: NotoSansLaoLooped-Bold;
  src: url('../assets/fonts/NotoSansLaoLooped-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}
