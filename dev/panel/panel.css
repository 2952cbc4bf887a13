.preview {
  color: var(--onSurface);
  font:
    15px/1.35 Outfit-Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.preview :is(h1, h2, p, ol) {
  margin: 0;
  padding: 0;
}

.preview :is(h1, h2, strong) {
  font-family: Outfit-Medium, sans-serif;
  font-weight: normal;
}

.panel {
  padding: 16px 0;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 12px;
}

.panel header img {
  width: 44px;
  height: 44px;
}

.panel h1 {
  font-size: 22px;
  line-height: 1.2;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
  gap: 12px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
}

/* The list of triggers takes the height that the other column leaves. */
.card:has(.triggers) {
  flex: 1;
}

.card h2 {
  color: var(--primary);
  font-size: 14px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
  white-space: nowrap;
}

.hint {
  color: var(--onSurfaceVariant);
  font-size: 14px;
}

.warning {
  color: var(--error);
}

.icon {
  font: 20px/1 MaterialDesignIcons;
}

.clock-time {
  margin-right: 4px;
  font-size: 30px;
  line-height: 1;
}

.notices {
  position: sticky;
  top: 8px;
  z-index: 1;
}

.preview .notice {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--onAccent);
}

.output .icon {
  color: var(--onSurfaceVariant);
}

.badge {
  margin-left: auto;
  padding: 4px 12px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surfaceVariant);
  color: var(--onSurfaceVariant);
  font-size: 14px;
  text-overflow: ellipsis;
}

.badge::first-letter {
  text-transform: uppercase;
}

.badge.active {
  background: var(--accent);
  color: var(--onAccent);
}

.triggers {
  flex: 1 1 112px;
  overflow-y: auto;
  font-size: 14px;
  scrollbar-width: thin;
}

.triggers li {
  display: flex;
  gap: 8px;
  padding: 6px 0;
  white-space: nowrap;
}

.triggers li + li {
  border-top: 1px solid var(--outlineVariant);
}

.trigger-date {
  min-width: 84px;
}

.trigger-name {
  margin-left: auto;
  overflow: hidden;
  color: var(--onSurfaceVariant);
  text-overflow: ellipsis;
}
