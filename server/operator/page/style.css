:root {
  --night: #0b1020;
  --porch: #151c33;
  --raised: #202948;
  --line: #36416a;
  --edge: #7580a8;
  --mist: #aab3d0;
  --moon: #f4efe1;
  --lantern: #ffb648;
  --danger: #ff9d90;
  color-scheme: dark;
  accent-color: var(--lantern);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty {
  display: none !important;
}

body {
  max-width: 640px;
  margin: auto;
  padding: 16px;
  background: var(--night);
  color: var(--moon);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body,
main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
h1,
h2 {
  font:
    1.5rem Georgia,
    serif;
  font-variant-numeric: lining-nums;
}
h2 {
  font-size: 1.25rem;
}
code {
  font:
    600 1.1rem ui-monospace,
    monospace;
}

pre {
  padding: 8px;
  border-radius: 10px;
  background: var(--raised);
  font:
    0.85rem/1.4 ui-monospace,
    monospace;
  white-space: pre-wrap;
}

button,
input,
textarea {
  min-height: 48px;
  color: inherit;
  font: inherit;
}

button {
  padding: 0 20px;
  border: 0;
  border-radius: 24px;
  background: var(--line);
  font-weight: 600;
  touch-action: manipulation;
}

button.main {
  background: var(--lantern);
  color: var(--night);
}
button:active {
  filter: brightness(0.8);
}
button:disabled {
  background: var(--raised);
  color: var(--edge);
}

input,
textarea {
  display: block;
  width: 100%;
  padding: 12px;
  border: 1px solid var(--edge);
  border-radius: 10px;
  background: var(--porch);
}

input[type='checkbox'] {
  flex: none;
  width: 24px;
}
::placeholder {
  color: var(--mist);
}
summary {
  padding: 12px 0;
  cursor: pointer;
}
main > details {
  border-bottom: 1px solid var(--line);
}
main > details[open] {
  padding-bottom: 16px;
}

.field,
.card {
  display: grid;
  gap: 4px;
}
.card {
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--porch);
}
.row,
.buttons {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > code,
.row > h2,
.buttons > * {
  flex: 1;
}
.card > .buttons {
  margin-top: 8px;
}
.footer {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--night);
}
.quiet {
  color: var(--mist);
}
.paid {
  color: var(--lantern);
}
.problem,
.declined {
  color: var(--danger);
}
.page-number {
  text-align: center;
}
