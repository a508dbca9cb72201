@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-Medium;
  src: url('../../assets/fonts/NotoSans-Medium.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}

:root {
  --phone-top: 0px;
  --phone-left: 0px;
  --phone-width: 100vw;
  --phone-height: 100dvh;
  --phone-radius: 0;
}

body {
  margin: 0;
  background: #2e302e;
}

#phone {
  position: absolute;
  top: var(--phone-top);
  left: var(--phone-left);
  display: flex;
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: clip;
  border-radius: var(--phone-radius);
}

#phone * {
  scrollbar-width: none;
}

.camera-picture {
  flex: 1;
  background: radial-gradient(circle at 50% 32%, #6b5f4e, #2b261f 45%, #12100d);
}

/* The default of React Native's layout engine. */
#phone svg {
  flex-shrink: 0;
}

#phone input {
  outline: none;
}

#panel {
  position: absolute;
  top: var(--phone-height);
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  grid-template-columns: minmax(0, 1fr);
  width: min(400px, 100vw);
  padding: 20px;
  color: #fff;
  color-scheme: dark;
  font: 14px NotoSans-Regular;
}

#panel h2,
#panel p {
  margin: 0;
}

#panel h2 {
  font: 16px NotoSans-Bold;
}

#panel div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

#panel button,
#panel select,
#panel textarea {
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: #1c1c1c;
  font: inherit;
}

@media (min-width: 900px) {
  :root {
    --phone-top: 16px;
    --phone-left: calc(50vw - 410px);
    --phone-width: 390px;
    --phone-height: min(844px, 100dvh - 32px);
    --phone-radius: 28px;
  }

  #panel {
    top: 0;
    left: 50vw;
  }
}
