* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
  color: var(--text);
}
p,
small {
  color: var(--muted);
  font-size: 13px;
}
strong,
small {
  display: block;
  overflow-wrap: anywhere;
}
code {
  color: var(--text);
  white-space: nowrap;
}
svg {
  flex: none;
  width: 18px;
  height: 18px;
}
a {
  color: var(--accent-text);
  font-size: 13px;
  font-weight: 600;
}
button {
  display: flex;
  align-items: center;
  min-height: 48px;
  border-radius: 12px;
  font: inherit;
  color: inherit;
  cursor: pointer;
}
button:hover,
button:active {
  background: var(--raised);
}
button:disabled {
  cursor: progress;
  opacity: 0.6;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 16px;
}
h2 svg {
  color: var(--accent-text);
}
h2 .chip {
  margin-left: auto;
}

.rows {
  display: grid;
  margin: 0 -8px;
  padding: 0;
  border: 0;
}
.row {
  gap: 12px;
  padding: 4px 8px;
  border: 1px solid transparent;
  background: none;
  text-align: left;
}
.row[aria-pressed='true'] {
  border-color: var(--accent);
}

.tile,
.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  font-size: 13px;
  font-weight: 600;
}
.tile {
  --tone: var(--accent-text);
}
.tile,
.chip,
.banner {
  color: var(--tone, var(--neutral));
  background: color-mix(in srgb, currentColor 13%, transparent);
}
.chip {
  padding: 1px 9px;
  border: 1px solid;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 600;
}
.banner {
  padding: 10px 12px;
  border-radius: 12px;
}
.banner:empty,
.chip:empty {
  display: none;
}

.track {
  width: 36px;
  height: 22px;
  padding: 3px;
  border-radius: 11px;
  background: var(--muted);
}
.track::before {
  content: '';
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--card);
}
[aria-checked='true'] .track {
  background: var(--accent);
}
[aria-checked='true'] .track::before {
  translate: 14px;
}

@media (prefers-reduced-motion: no-preference) {
  .track::before {
    transition: translate 180ms;
  }
}
