@font-face {
  font-family: Metropolis-Regular;
  src: url('../../src/assets/fonts/Metropolis-Regular.otf');
}
@font-face {
  font-family: Metropolis-Medium;
  src: url('../../src/assets/fonts/Metropolis-Medium.otf');
}
@font-face {
  font-family: Metropolis-SemiBold;
  src: url('../../src/assets/fonts/Metropolis-SemiBold.otf');
}
@font-face {
  font-family: Metropolis-Bold;
  src: url('../../src/assets/fonts/Metropolis-Bold.otf');
}
@font-face {
  font-family: Metropolis-ExtraBold;
  src: url('../../src/assets/fonts/Metropolis-ExtraBold.otf');
}

html {
  height: 100%;
  background: #1f1e1d;
}

/* The transform keeps sheets, which are fixed, inside the phone's width. */
body {
  height: 100%;
  max-width: 420px;
  margin: 0 auto;
  overflow: hidden;
  transform: scale(1);
  background: #fff176;
}

#phone {
  display: flex;
  height: 100%;
}
