@font-face {
  font-family: Poppins-Regular;
  src: url('../../assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

:root {
  color-scheme: light dark;
  --foreground: light-dark(#101512, #f5f7f5);
  --muted: light-dark(#556058, #a3ada6);
  --surface: light-dark(#ffffff, #171918);
  --inset: light-dark(#f1f3f0, #2a2d2b);
  --divider: light-dark(#e0e4de, #3a3e3b);
  --primary: light-dark(#0a733a, #45d67f);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#d9ddd7, #242826);
  color: var(--foreground);
  font-family: Poppins-Regular, sans-serif;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
#phone * {
  scrollbar-width: none;
}
#phone :is(input, textarea) {
  outline: none;
}
#panel {
  display: none;
}

@media (min-width: 800px) {
  #phone {
    width: 393px;
    height: min(852px, 100dvh - 48px);
    border: 6px solid #101512;
    border-radius: 36px;
  }

  #panel {
    display: block;
    box-sizing: border-box;
    width: 320px;
    max-height: calc(100dvh - 36px);
    padding: 4px 20px 20px;
    overflow: auto;
    border-radius: 20px;
    background: var(--surface);
    font-size: 13px;
  }
}

#panel h2 {
  margin: 16px 0 6px;
  font: 14px Poppins-SemiBold;
}
#panel p {
  margin: 6px 0;
  color: var(--muted);
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
#panel :is(button, select) {
  margin: 2px 4px 2px 0;
  padding: 6px 10px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--inset);
  font: inherit;
  cursor: pointer;
}
