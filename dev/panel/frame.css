.stage {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 56px);
  padding: 0 24px;
  background: var(--background);
}

.stage aside {
  flex: 0 1 720px;
  max-height: 100%;
  overflow-y: auto;
}

/* The screen is 390 × 844, and shorter in a window that cannot hold it. */
.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  max-height: calc(100% - 24px);
  padding: 0 10px 10px;
  border-radius: 36px;
  background: #07080d;
  box-shadow:
    0 0 0 2px #4b5069,
    0 24px 48px -16px rgb(11 14 42 / 45%);
}

/* The volume and power keys. */
.phone::before,
.phone::after {
  content: "";
  position: absolute;
  top: 18%;
  right: -5px;
  width: 4px;
  height: 48px;
  border-radius: 0 3px 3px 0;
  background: #4b5069;
}

.phone::after {
  top: calc(18% + 72px);
  height: 96px;
}

.phone iframe {
  width: 390px;
  height: 844px;
  min-height: 0;
  border: 0;
  border-radius: 26px;
  background: var(--background);
}

.status-bar {
  display: grid;
  flex: none;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: 34px;
  padding: 0 22px;
  color: #e6e7f4;
  font-size: 14px;
}

.status-bar > :last-child {
  display: flex;
  justify-content: end;
  gap: 4px;
}

.status-bar .icon {
  font-size: 16px;
}

.camera {
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: radial-gradient(circle, #1f2766 30%, #22263a 45%);
}
