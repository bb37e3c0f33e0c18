@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

html,
body {
  margin: 0;
  overflow: hidden;
}

.preview {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9dae0;
}

@media (prefers-color-scheme: dark) {
  .preview {
    background: #2b2e36;
  }
}

.is-framed {
  padding: 0 24px;
}

.phone {
  position: relative;
  flex: none;
  overflow: clip;
  background: #000;
}

.is-framed .phone {
  border-radius: 6px;
  box-shadow:
    0 0 0 8px #0d0e11,
    0 24px 60px rgb(0 0 0 / 35%);
}

.is-framed .phone.is-rounded {
  border-radius: 48px;
}

.phone-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.phone-screen * {
  scrollbar-width: none;
  /* Each weight is a font family of its own, so a browser must not embolden headings. */
  font-synthesis: none;
}

/* Text fields draw their own focus border. */
.phone-screen :is(input, textarea):focus {
  outline: none;
}

.contrasting-image {
  position: absolute;
  right: 0;
  left: 0;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  mask-size: 100% 100%;
  pointer-events: none;
}

.panel-toggle {
  position: fixed;
  top: 0;
  left: 50%;
  width: 64px;
  padding: 3px 0 4px;
  border-radius: 0 0 12px 12px;
  background: #ffc83d;
  color: #15171c;
  font: 11px Poppins-SemiBold;
  transform: translateX(-50%);
}
