@font-face {
  font-family: Archivo-Regular;
  src: url('../../app/src/assets/fonts/Archivo-Regular.ttf');
}
@font-face {
  font-family: Archivo-SemiBold;
  src: url('../../app/src/assets/fonts/Archivo-SemiBold.ttf');
}
@font-face {
  font-family: Archivo-ExtraBold;
  src: url('../../app/src/assets/fonts/Archivo-ExtraBold.ttf');
}
