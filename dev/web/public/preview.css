html {
  --desk: light-dark(#e4e1da, #090b12);
  --surface: light-dark(#ffffff, #1a2030);
  --raised: light-dark(#f2ede3, #242b3e);
  --border: light-dark(#d8d0c0, #2e364c);
  --text: light-dark(#14192b, #f5f2ea);
  --muted: light-dark(#5a6073, #a5acc0);
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: var(--desk);
  color: var(--text);
  font:
    14px/1.4 Figtree_500Medium,
    system-ui,
    sans-serif;
}

body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
.refusal {
  margin: auto;
  padding: 32px;
  font-size: 17px;
  text-align: center;
}

#panel {
  display: none;
  position: fixed;
  inset: 0 0 0 454px;
  padding: 24px 24px 24px 0;
  overflow-y: auto;

  > div {
    max-width: 1100px;
    columns: 300px;
    column-gap: 12px;
  }
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--surface);
    break-inside: avoid;
  }
  h2 {
    margin: 0;
    font:
      12px Figtree_700Bold,
      system-ui;
    letter-spacing: 0.9px;
    text-transform: uppercase;
    color: var(--muted);
  }
  p {
    margin: 0;
    color: var(--muted);
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
  b {
    font:
      1em Figtree_700Bold,
      system-ui;
    color: var(--text);
  }
  label,
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }
  label {
    justify-content: space-between;
  }
  button,
  select,
  textarea,
  input:not([type='range'], [type='checkbox']) {
    box-sizing: border-box;
    max-width: 100%;
    padding: 7px 12px;
    border: 1.5px solid var(--border);
    border-radius: 10px;
    background: var(--raised);
    color: inherit;
    font: inherit;
  }
  button,
  summary {
    cursor: pointer;
  }
  button:disabled {
    opacity: 0.5;
    cursor: default;
  }
  button.main,
  button[aria-pressed='true'] {
    border-color: #ffb224;
    background: #ffb224;
    color: #14192b;
  }
  input {
    accent-color: #ffb224;
  }
  img,
  video {
    max-width: 100%;
    max-height: 200px;
    border-radius: 10px;
  }
}

@media (min-width: 800px) {
  /* The transform keeps the app's dialogs, which are fixed to the body, inside the phone. */
  body {
    width: 390px;
    height: min(844px, 100% - 48px);
    transform: translate(32px, 24px);
    border-radius: 34px;
    box-shadow:
      0 0 0 1.5px var(--border),
      0 12px 40px #0003;
  }
  #panel {
    display: block;
  }
}
