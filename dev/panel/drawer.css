/* react-native-web gives a modal the z-index 9999. */
.drawer {
  position: relative;
  z-index: 10000;
}

/* Narrower than the app's side margin, so it covers no control. */
.drawer button.edge-tab {
  position: fixed;
  top: calc(50% - 32px);
  left: 0;
  width: 10px;
  height: 64px;
  padding: 0;
  border-radius: 0 8px 8px 0;
  background: var(--outline);
}

.edge-tab::after {
  content: "";
  height: 24px;
  border-left: 2px solid var(--surface);
}

.drawer > .notices {
  position: fixed;
  inset: 12px 16px auto;
  pointer-events: none;
}

.drawer dialog {
  box-sizing: border-box;
  width: min(100%, 760px);
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0 12px;
  border: 0;
  background: var(--background);
  color: inherit;
}

.drawer dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.drawer header button {
  margin-left: auto;
}
