.preview :is(button, input, select) {
  box-sizing: border-box;
  margin: 0;
  cursor: pointer;
  font: inherit;
}

.preview :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.preview button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 40px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
  font:
    14px Outfit-Medium,
    sans-serif;
  white-space: nowrap;
}

.preview button:enabled:hover {
  box-shadow: inset 0 0 0 48px color-mix(in srgb, currentcolor 8%, transparent);
}

.preview button:enabled:active {
  box-shadow: inset 0 0 0 48px color-mix(in srgb, currentcolor 16%, transparent);
}

.preview button.accent {
  height: 48px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 16px;
}

.preview button.text {
  padding: 0 12px;
  background: none;
  color: var(--primary);
}

.preview button.destructive {
  border: 1px solid var(--outline);
  background: none;
  color: var(--error);
}

.preview button:disabled {
  background: var(--surfaceVariant);
  color: var(--onSurfaceVariant);
  cursor: default;
}

.button-row {
  display: flex;
  gap: 4px;
}

.preview .button-row button {
  flex: auto;
  padding: 0 4px;
}

.preview :is(select, input[type="datetime-local"]) {
  flex: 1;
  width: 0;
  height: 40px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font-size: 14px;
}

.preview select {
  max-width: 220px;
}

.preview input[role="switch"] {
  display: flex;
  flex: none;
  align-items: center;
  width: 52px;
  height: 32px;
  padding: 0 6px;
  border: 2px solid var(--outline);
  border-radius: 16px;
  background: var(--surfaceVariant);
  appearance: none;
}

.preview input[role="switch"]::before {
  content: "";
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--outline);
}

.preview input[role="switch"]:checked {
  border-color: var(--primary);
  background: var(--primary);
}

.preview input[role="switch"]:checked::before {
  background: var(--onPrimary);
  transform: translateX(20px) scale(1.5);
}

@media (prefers-reduced-motion: no-preference) {
  .preview input[role="switch"]::before {
    transition: transform 150ms;
  }
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: 24px;
  background: var(--surfaceVariant);
}

.segments label {
  position: relative;
  flex: 1;
  border-radius: 16px;
  font-size: 14px;
  line-height: 32px;
  text-align: center;
}

.segments label:has(:checked) {
  background: var(--primary);
  color: var(--onPrimary);
}

.segments input {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  appearance: none;
}
