:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#faf7f2, #161316);
}

#root {
  display: flex;
}

/* A phone shows neither scroll bars nor the browser's focus ring on a text field. */
* {
  scrollbar-width: none;
}

#root input,
#root textarea {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
#root textarea {
  field-sizing: content;
}

/*
 * react-native-web ignores `thumbColor` while a switch is on, and draws an Android 5 shape.
 * Without the switch's default size in the selector, every DOM insertion would restyle the whole page.
 */
div[style*='height: 20px; width: 40px']:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :first-child {
    height: 100% !important;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 0 2px !important;
    top: 2px;
    background: #fff !important;
  }

  &:has(> input:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}

/* react-native-safe-area-context reads the insets from this element's padding. A desktop reports none. */
body > div[style*='safe-area-inset-top'] {
  padding-top: max(env(safe-area-inset-top), 20px) !important;
  padding-bottom: max(env(safe-area-inset-bottom), 12px) !important;
}

/* In a wide window the body is a phone-sized frame. The transform confines fixed-position modals to it. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#e7e0d8, #0b090b);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid light-dark(#221c20, #383238);
    border-radius: 36px;
    transform: translateZ(0);
  }
}

/* System alerts and the date picker */
dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f6f6f6, #2c2c2e);
  font:
    13px/18px system-ui,
    sans-serif;
  text-align: center;
}

dialog::backdrop {
  background: rgb(0 0 0 / 35%);
}

dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

dialog :is(h2, p, input) {
  grid-column: 1 / -1;
  margin: 0 16px 16px;
}

dialog h2 {
  margin-block: 18px 6px;
  font-size: 17px;
  line-height: 22px;
}

dialog input {
  padding: 10px;
  font:
    17px system-ui,
    sans-serif;
}

dialog button {
  min-height: 44px;
  border: solid light-dark(#d4d4d6, #48484a);
  border-width: 1px 0 0;
  outline: none;
  background: none;
  color: light-dark(#005fcc, #6cb2ff);
  font:
    17px system-ui,
    sans-serif;
  cursor: pointer;
}

dialog button + button {
  border-left-width: 1px;
  font-weight: 600;
}

dialog button.destructive {
  color: light-dark(#c9161c, #ff8a80);
}

/* Form sheets */
.sheet-overlay {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
}

.sheet-backdrop {
  position: absolute;
  inset: 0;
  border: 0;
  background: rgb(0 0 0 / 40%);
}

.sheet {
  position: relative;
  display: flex;
  flex-direction: column;
  max-height: calc(100% - env(safe-area-inset-top) - 12px);
}
