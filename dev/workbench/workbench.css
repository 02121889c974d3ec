.workbench {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px min(72px, 4vw);
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
  background: radial-gradient(
    circle at 40% 45%,
    light-dark(#f8f8fb, #1d1e25),
    light-dark(#e3e4eb, #09090b) 80%
  );
  color: var(--text);
  color-scheme: light;

  /* The iframe's prefers-color-scheme follows this value. */
  &[data-dark='true'] {
    color-scheme: dark;
  }

  aside {
    display: grid;
    gap: 14px;
    width: 320px;
  }

  h1 {
    display: flex;
    align-items: center;
    gap: 12px;

    img {
      width: 40px;
    }

    + p {
      color: var(--secondary-text);
    }
  }

  button:active {
    opacity: 0.7;
  }
}

.device {
  iframe {
    display: block;
    border: 9px solid #0b0b0d;
    border-radius: 40px;
    background: #000;
    box-shadow:
      0 0 0 2px #4a4b52,
      0 24px 60px rgb(0 0 0 / 28%);
  }

  .portrait {
    width: 360px;
    height: clamp(568px, 100vh - 94px, 800px);
  }

  .landscape {
    width: 800px;
    height: 360px;
  }

  nav {
    display: flex;
    justify-content: center;
    gap: 4px;
    margin-top: 10px;
    color: var(--secondary-text);
    font-weight: 500;
  }

  nav button {
    display: flex;
    align-items: center;
    gap: 6px;
    height: 34px;
    padding: 0 14px;
    border-radius: 17px;

    &:hover {
      background: var(--fill);
    }
  }
}

.control-group {
  display: grid;
  gap: 2px;
  overflow: hidden;
  border-radius: 18px;

  .row {
    height: 46px;
    padding: 0 16px;
    border-radius: 4px;
    background: var(--surface);
    outline-offset: -2px;
  }

  select,
  input {
    padding: 0;
    border: 0;
    background: var(--surface);
    color: var(--secondary-text);
    font: inherit;
    text-align: right;
  }
}

.swatches {
  display: flex;
  gap: 10px;

  button {
    width: 24px;
    height: 24px;
    border-radius: 50%;
  }

  [aria-pressed='true'] {
    box-shadow:
      0 0 0 2px var(--surface),
      0 0 0 4px var(--text);
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  button {
    flex: 1 0 30%;
    height: 38px;
    border-radius: 19px;
    background: var(--fill);
    font-size: 13px;
    font-weight: 500;

    &:hover {
      background: var(--fill-strong);
    }
  }
}
