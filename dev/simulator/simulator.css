.surface {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
  position: relative;
  user-select: none;
}
.surface-watch,
.surface-tile,
.surface-complication {
  border-radius: 50%;
  background: #000;
}

.simulator {
  --page: light-dark(#dcd7ce, #22282e);
  --card: light-dark(#f6f2ea, #171d22);
  --text: light-dark(#1a1f24, #f3efe7);
  --muted: light-dark(#51575e, #aeb3b8);
  --accent: light-dark(#1e6b64, #7cc4b8);
  --control: light-dark(#e1eeea, #17332f);
  --alert: light-dark(#a8402e, #ee8f7b);
  --bezel: light-dark(#23272c, #3a424a);
  color-scheme: light dark;
  flex: 1;
  overflow: auto;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    15px Figtree_400Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
  accent-color: var(--accent);
}
.simulator > header,
.simulator > main {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 24px;
  max-width: 1180px;
  margin: 0 auto 16px;
}
.simulator > header {
  align-items: center;
}
.simulator > header h1 {
  margin: 0;
  font:
    24px Figtree_700Bold,
    sans-serif;
}
.simulator > header p {
  margin: 2px 0 0;
  color: var(--muted);
}

.buttons {
  display: flex;
  gap: 6px;
}
.buttons button,
.controls select {
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 17px;
  background: var(--control);
  color: var(--accent);
  font:
    14px Figtree_600SemiBold,
    sans-serif;
  cursor: pointer;
}
.buttons button {
  flex-grow: 1;
  white-space: nowrap;
}
.buttons button:active,
.buttons button:disabled {
  opacity: 0.7;
}

.controls {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 330px;
}
.controls section {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--card);
}
.controls h2,
.controls label,
.controls .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  white-space: nowrap;
}
.controls h2 {
  margin: 0;
  font:
    15px Figtree_700Bold,
    sans-serif;
}
.controls h2 > * {
  color: var(--muted);
  font:
    13px Figtree_400Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.controls select {
  width: 180px;
}
.heart-rate strong {
  width: 104px;
  font:
    24px / 40px Figtree_300Light,
    sans-serif;
}
.heart-rate input {
  flex: 1;
}

.watch-column {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  justify-content: center;
  gap: 16px;
  width: 400px;
}
.watch-column figure {
  margin: 0;
}
.watch-column figcaption,
.watch output {
  margin-top: 4px;
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}
.watch-column figcaption::first-letter {
  text-transform: uppercase;
}
.watch {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: 100%;
}
.watch-frame {
  width: 227px;
  height: 227px;
  border: 12px solid var(--bezel);
  border-radius: 50%;
  transition: box-shadow 160ms;
}
.watch[data-playing='true'] .watch-frame {
  box-shadow:
    0 0 0 3px var(--page),
    0 0 0 6px var(--alert);
}
.watch[data-playing='true'] output {
  color: var(--alert);
  font-family: Figtree_700Bold, sans-serif;
}
.preview-tile,
.preview-complication {
  width: 192px;
  height: 192px;
}
.preview-widget {
  width: 228px;
  height: 108px;
}
.phone-frame {
  width: 360px;
  height: 740px;
  border: 8px solid var(--bezel);
  border-radius: 32px;
  overflow: hidden;
}

.scenario-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, 280px);
  align-content: start;
  gap: 8px;
}
.scenario-list a {
  color: var(--accent);
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  border-radius: 16px;
  background: var(--card);
  font-size: 13px;
}
.notification strong {
  font:
    15px Figtree_700Bold,
    sans-serif;
}

/* Keeps the controls and both devices side by side on a small laptop. */
@media (width < 1210px) {
  .simulator {
    padding-inline: 12px;
  }
  .simulator > main {
    column-gap: 8px;
  }
  .watch-column {
    width: 260px;
  }
  .notification {
    flex-direction: column;
    text-align: center;
  }
}
