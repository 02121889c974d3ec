@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../android/app/src/main/res/font/inter_regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../android/app/src/main/res/font/inter_medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../android/app/src/main/res/font/inter_semibold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../android/app/src/main/res/font/inter_bold.ttf');
}

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}
