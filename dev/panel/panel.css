.panel {
  --page: #f4f4f6;
  --surface: #fff;
  --control: #ededf1;
  --text: #15171c;
  --muted: #5a5e69;

  display: flex;
  width: 760px;
  max-height: min(860px, 100vh - 40px);
  flex-direction: column;
  overflow: hidden;
  border-radius: 28px;
  background: var(--page);
  color: var(--text);
  font: 13px/18px Poppins-Medium;
  font-synthesis: none;
  accent-color: var(--text);
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  .panel {
    --page: #121418;
    --surface: #1e2127;
    --control: #2a2e36;
    --text: #f6f6f8;
    --muted: #a6aab5;
  }
}

.is-compact .panel {
  position: fixed;
  inset: 0;
  width: auto;
  max-height: none;
  padding-top: 16px;
  border-radius: 0;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 18px 20px 14px;
}

.panel-header h1 {
  flex: 1;
  font: 20px/26px Poppins-Bold;
}

.panel-header span,
.panel-row-label small,
.panel-note {
  display: block;
  color: var(--muted);
  font: 12px/16px Poppins-Regular;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 0 12px;
  padding: 0 16px 4px;
  overflow-y: auto;
}

.panel-section {
  margin-bottom: 12px;
  padding: 14px 16px 10px;
  border-radius: 20px;
  background: var(--surface);
}

.panel-section h2 {
  margin-bottom: 4px;
  color: var(--muted);
  font: 11px/16px Poppins-SemiBold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel-row {
  display: flex;
  min-height: 36px;
  align-items: center;
  gap: 8px;
  padding: 3px 0;
}

.panel-row-label {
  min-width: 0;
  flex: 1;
  overflow-wrap: anywhere;
}

.panel-row output {
  color: var(--muted);
}

.panel-note {
  padding: 6px 0;
}

.panel-list {
  max-height: 220px;
  overflow-y: auto;
}

.panel-code {
  font: 20px/26px Poppins-SemiBold;
  letter-spacing: 0.08em;
}

.panel-message summary {
  display: block;
  cursor: pointer;
}

.panel-message pre,
.panel .panel-field {
  width: 100%;
  margin: 4px 0;
  padding: 9px 12px;
  border-radius: 12px;
  background: var(--control);
  font: 12px/18px Poppins-Regular;
}

.panel-message pre {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.panel .panel-field::placeholder {
  color: var(--muted);
}

.panel .panel-button,
.panel-choices {
  flex: none;
  border-radius: 16px;
  background: var(--control);
  font-size: 12px;
}

.panel .panel-button {
  padding: 6px 12px;
}

.panel button:hover:enabled {
  opacity: 0.8;
}

.panel button:disabled {
  opacity: 0.4;
}

.panel-choices {
  padding: 2px;
}

.panel-choices button {
  padding: 4px 9px;
  border-radius: 14px;
}

.panel-header .panel-button,
.panel-choices [aria-pressed='true'] {
  background: var(--text);
  color: var(--surface);
}

.panel .panel-switch {
  width: 42px;
  padding: 3px;
  border-radius: 13px;
  background: color-mix(in srgb, var(--muted) 40%, var(--surface));
}

.panel-switch::before {
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: #fff;
  content: '';
  transition: translate 150ms;
}

.panel .panel-switch[aria-checked='true'] {
  background: #0b8548;
}

.panel-switch[aria-checked='true']::before {
  translate: 16px;
}
