html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws neither scrollbars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Draws react-native-web's switch as a phone does: a white thumb inside the track. */
div:has(> [role='switch']) {
  width: 48px !important;
  height: 28px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 14px !important;
  }
  > div:nth-child(2) {
    width: 24px !important;
    height: 24px !important;
    margin-block: 2px;
    background: #fff !important;
    translate: 2px;
  }
  &:has(:checked) > div:nth-child(2) {
    translate: -6px;
  }
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. Use an iPhone's insets. */
[style*='safe-area-inset-top'] {
  padding-top: 20px !important;
}
@media (min-height: 700px) {
  [style*='safe-area-inset-top'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }
}

body.background::after {
  content: 'GateCue is in the background';
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0f172af2;
  color: #fff;
  font: 16px Inter-SemiBold;
}
