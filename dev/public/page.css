.page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  align-content: safe center;
  justify-content: center;
  gap: 24px 36px;
  padding: 16px;
  overflow: auto;
  background: radial-gradient(90% 90% at 28% 40%, var(--accentWash), var(--ground) 75%);
  color: var(--ink);
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.page p {
  margin: 0;
}

.wrist {
  width: 300px;
  text-align: center;
}

.wrist > h1 {
  margin: 0;
  color: var(--accent);
  font:
    40px/1.3 var(--display),
    sans-serif;
}

.hint {
  align-self: center;
  color: var(--inkSoft);
  font-size: 12px;
}

.hint.fault {
  color: var(--danger);
}

.controls {
  display: grid;
  gap: 8px;
  width: min(470px, 100%);
  max-height: calc(100vh - 32px);
  overflow: auto;
  font-size: 13px;
}

.controls fieldset {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 6px 10px;
  min-width: 0;
  margin: 0;
  padding: 10px 16px 14px;
  border: 0;
  border-radius: 18px;
  background: var(--card);
}

.controls .four {
  grid-template-columns: repeat(4, minmax(0, 1fr));
}

.controls legend {
  float: left;
  padding: 0;
  font:
    15px/1.5 var(--display),
    sans-serif;
}

.controls legend,
.wide,
.taps {
  grid-column: 1 / -1;
}

.check {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  white-space: nowrap;
}

.check input {
  margin: 0;
  accent-color: var(--accent);
}

.field {
  display: grid;
  gap: 2px;
  color: var(--inkSoft);
  font-size: 12px;
}

.field :is(input:not([type='file']), select),
.field ::file-selector-button,
.buttons button,
.banner button {
  box-sizing: border-box;
  min-width: 0;
  height: 30px;
  padding: 0 9px;
  border: 0;
  border-radius: 9px;
  background: var(--raised);
  color: var(--ink);
  font:
    13px system-ui,
    sans-serif;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.buttons button {
  flex: auto;
  font-size: 12px;
  cursor: pointer;
}

.buttons button:active {
  background: var(--line);
}

/* Reversed, so that it stays scrolled to the newest line. */
.taps {
  display: flex;
  flex-direction: column-reverse;
  height: 90px;
  padding: 6px 10px;
  overflow: auto;
  border-radius: 10px;
  background: var(--ground);
  color: var(--accent);
  font:
    12px/18px ui-monospace,
    monospace;
  contain: strict;
}

.taps [role='log'] {
  flex: 1 0 auto;
}

.taps [role='log']:empty::before {
  color: var(--inkSoft);
  content: 'Each cue appears here, with its time since Start.';
}

.taps [data-kind='tick'] {
  color: var(--inkSoft);
}
