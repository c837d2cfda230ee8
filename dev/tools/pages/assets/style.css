@font-face {
  font-family: Title;
  font-weight: 700;
  font-display: swap;
  src: url(title.ttf);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--paper);
  color: var(--text);
  font: 1rem/1.45 var(--font);
  overflow-wrap: anywhere;
}
.narrow {
  --width: 30rem;
}
.wide {
  --width: 68rem;
}
header,
main {
  padding-inline: max(1rem, calc((100% - var(--width)) / 2));
}
header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.75rem;
  background: var(--olive);
  color: var(--white);
}
header a {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 3rem;
  color: var(--cream);
  font-size: 0.875rem;
  font-weight: 600;
}
main,
.stack {
  display: grid;
  gap: 0.75rem;
  align-content: start;
}
main {
  gap: 1rem;
  padding-block: 1rem 2rem;
}
.wide main {
  gap: 1.5rem;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
}
h1,
h2,
legend {
  font:
    700 1.125rem/1.35 Title,
    var(--font);
}
h1 {
  flex: 1;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
:focus-visible {
  outline: 3px solid var(--gold);
  outline-offset: 2px;
}
.note {
  padding: 0.75rem 1rem;
  border-radius: 8px;
  background: var(--waitingGround);
  color: var(--waiting);
  font-size: 0.875rem;
}
.note.succeeded {
  background: var(--goodGround);
  color: var(--good);
}
.note.failed {
  background: var(--wrongGround);
  color: var(--wrong);
}
.bill {
  display: grid;
  gap: 0.25rem;
  padding: 1rem;
  border: 2px solid var(--olive);
  border-radius: 12px;
  background: var(--cream);
}
.figure {
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.rows {
  padding: 0;
  overflow: hidden;
  border: 2px solid var(--olive);
  border-radius: 8px;
  background: var(--white);
  list-style: none;
}
.rows > * {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  padding: 0.625rem 1rem;
}
.rows > * + * {
  border-top: 1px solid var(--rule);
}
.rows > :has(:checked) {
  background: var(--pale);
}
.grow {
  flex: 1;
}
.message {
  white-space: pre-line;
}
.copy {
  flex: none;
  user-select: all;
}
fieldset {
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 0.5rem;
}
input[type='radio'] {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--olive);
}
label,
summary,
button {
  cursor: pointer;
}
summary {
  padding-block: 0.8rem;
  font-weight: 600;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.buttons > * {
  flex: 1 1 auto;
}
button,
.button {
  display: grid;
  place-items: center;
  min-height: 3rem;
  padding: 0.5rem 0.75rem;
  border: 2px solid var(--olive);
  border-radius: 8px;
  background: var(--white);
  color: var(--text);
  font: 600 0.875rem/1.3 var(--font);
  text-decoration: none;
}
.primary {
  background: var(--olive);
  color: var(--white);
  font-size: 1rem;
}
:is(button, .button):hover {
  opacity: 0.9;
}
:is(button, .button):active {
  opacity: 0.65;
}
