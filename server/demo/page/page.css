@import './tokens.css';
@import './parts.css';

body {
  min-height: 100vh;
  background:
    radial-gradient(
      50rem at 100% 0,
      color-mix(in srgb, var(--accent) 14%, transparent),
      transparent
    ),
    radial-gradient(50rem at 0 100%, color-mix(in srgb, var(--blue) 10%, transparent), transparent),
    var(--page);
}

main {
  --height: clamp(640px, 100vh - 48px, 920px);
  display: grid;
  grid-template: 'guide stage office' / minmax(0, 400px) 410px minmax(0, 400px);
  justify-content: center;
  align-items: start;
  gap: 24px 32px;
  padding: 24px;
}

.guide {
  grid-area: guide;
  display: grid;
  gap: 16px;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}
h1 {
  font-size: 22px;
  line-height: 1.2;
}
.logo {
  width: 44px;
  height: 44px;
  color: var(--on-accent);
  background: var(--accent);
}
.logo svg {
  width: 24px;
  height: 24px;
}

.stage {
  grid-area: stage;
  display: grid;
  grid-template-rows: auto 1fr;
  gap: 16px;
  height: var(--height);
}
.controls {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}
.controls button {
  gap: 8px;
  padding: 0 12px;
  border: 1px solid var(--border);
  font-weight: 600;
}
.controls button:not(:hover) {
  background: var(--card);
}
.controls :is([aria-checked='true'], [aria-pressed='true']) {
  border-color: var(--accent);
  color: var(--accent-text);
}
.phone {
  padding: 10px;
  border-radius: 36px;
  background: var(--bezel);
  box-shadow:
    0 0 0 1px var(--border),
    0 24px 48px -16px #0008;
}
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 26px;
  background: var(--page);
}

.office {
  grid-area: office;
  height: var(--height);
}
#feed {
  overflow-y: auto;
  padding: 0;
  list-style: none;
}
#feed li {
  display: flex;
  gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
#feed time {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}
.marks {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
  margin-top: 6px;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto 24px;
  text-align: center;
}
.empty .tile {
  width: 56px;
  height: 56px;
  border-radius: 50%;
}
.office nav {
  display: flex;
  gap: 24px;
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
/* There is no statement before a visit is signed. */
.office:not(:has(#feed a)) #statements,
#feed:empty,
#feed:not(:empty) + .empty {
  display: none;
}

main:has(#turn[aria-pressed='true']) {
  grid-template: 'stage stage' 'guide office' / minmax(0, 416px) minmax(0, 416px);
  .stage {
    height: 474px;
  }
}

@media (width < 1120px) {
  main {
    grid-template: 'guide stage' 'office office' / minmax(0, 400px) 410px;
  }
}

@media (width < 780px) {
  main,
  main:has(#turn[aria-pressed='true']) {
    grid-template: 'guide' 'stage' 'office' / minmax(0, 410px);
    padding: 12px;
  }
}
