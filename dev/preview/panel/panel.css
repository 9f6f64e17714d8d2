.preview-page {
  --surface: light-dark(#fff, #23252b);
  --fill: light-dark(#e9eaee, #363942);
  --muted: light-dark(#585d68, #aab0bc);
  --accent: light-dark(#4338ca, #a9a3ff);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: light-dark(#e4e6ea, #141519);
  font: 14px/20px 'Inter-Medium';

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 10px solid #0b0b0d;
    border-radius: 48px;
    box-shadow:
      0 0 0 2px #4a4d55,
      0 24px 60px #0004;
  }

  aside {
    width: 380px;
    height: min(864px, 100% - 20px);
    overflow-y: auto;
    scrollbar-width: thin;
  }

  header,
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  h1 {
    margin: 0;
    font: 24px/30px 'SourceSerif4-SemiBold';
  }

  h2 {
    margin: 16px 0 6px;
    color: var(--muted);
    font: 12px/16px 'Inter-SemiBold';
  }

  p,
  small {
    margin: 0;
    color: var(--muted);
    font: 12px/16px 'Inter-Regular';
  }

  small {
    display: block;
  }

  a {
    color: var(--accent);
  }

  section {
    overflow: hidden;
    border-radius: 12px;
    background: var(--surface);
  }

  button {
    border: 0;
    background: none;
    font: inherit;
    text-align: left;
    outline-offset: -2px;
  }

  button:hover {
    background: color-mix(in srgb, var(--fill) 50%, transparent);
  }

  button,
  label,
  input {
    cursor: pointer;
  }

  [role='alert'] {
    color: light-dark(#b3261e, #ffb4ab);
  }

  .row {
    box-sizing: border-box;
    width: 100%;
    min-height: 42px;
    padding: 6px 14px;
  }

  .row + .row {
    border-top: 1px solid var(--fill);
  }

  .badge {
    flex: none;
    padding: 1px 8px;
    border-radius: 6px;
    background: var(--fill);
    font-size: 12px;
    text-transform: capitalize;
  }

  [role='switch'] {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat #8b909b;
    appearance: none;
    transition: background 0.15s;
  }

  [role='switch']:checked {
    background-color: var(--accent);
    background-position: right;
  }

  .choices {
    display: flex;
    padding: 2px;
    border-radius: 8px;
    background: var(--fill);

    label {
      position: relative;
      width: 76px;
      border-radius: 6px;
      font-size: 12px;
      line-height: 24px;
      text-align: center;
    }

    label:has(:checked) {
      background: var(--surface);
      box-shadow: 0 1px 2px #0003;
    }

    input {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      margin: 0;
      appearance: none;
    }
  }
}
