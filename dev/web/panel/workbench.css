.workbench {
  --muted: light-dark(#665f57, #ada498);
  --line: light-dark(#d9d0c2, #3a342e);
  --surface: light-dark(#fff, #1f1c19);

  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 32px;
  height: 100%;
  padding: 16px;
  overflow-x: auto;
  background: light-dark(#ede6da, #0b0a09);
  font:
    14px/1.45 system-ui,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, calc(100% - 20px));
    border: 10px solid light-dark(#1d1a17, #3a342e);
    border-radius: 36px;
  }

  aside {
    flex: none;
    width: 300px;
    height: min(864px, 100%);
    overflow-y: auto;
  }

  h1 {
    margin: 8px 0 4px;
    font-size: 20px;
  }

  h2 {
    margin: 20px 0 4px;
    font-size: 14px;
  }

  p,
  small {
    margin: 0;
    color: var(--muted);
  }

  button,
  select {
    padding: 5px 8px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--surface);
    font: inherit;
    font-size: 13px;
    white-space: nowrap;
    cursor: pointer;
  }

  .line {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
    min-height: 36px;

    span {
      flex: 1;
    }
  }

  .delivery {
    display: grid;
    margin-top: 6px;
    padding: 8px 12px;
    border-radius: 10px;
    background: var(--surface);
    overflow-wrap: anywhere;

    code {
      font-size: 20px;
      letter-spacing: 3px;
      user-select: all;
    }
  }
}
