.page {
  gap: 2px;
  padding: calc(var(--inset-top) + 8px) 16px var(--inset-bottom);
  overflow-y: auto;
  background: var(--system-background);

  h1 {
    margin: 16px 8px;
  }

  .row {
    flex: none;
    min-height: 64px;
    padding: 0 18px;
    border-radius: 20px;
    background: var(--surface);
    font-size: 16px;
  }

  .note {
    margin: 16px 8px;
    overflow-wrap: anywhere;
  }
}

.back-button {
  flex: none;
  width: 48px;
  height: 48px;
  margin-left: -4px;
}

.scrim {
  align-items: center;
  justify-content: center;
  padding: 32px 24px;
  background: rgb(0 0 0 / 50%);
}

.dialog {
  position: relative;
  box-sizing: border-box;
  width: min(100%, 360px);
  padding: 24px 20px 16px;
  overflow-y: auto;
  border-radius: 28px;
  background: var(--system-background);
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    margin-bottom: 16px;
    font-size: 18px;
    font-weight: 500;
    line-height: 24px;
  }

  p {
    max-height: 100px;
    margin-bottom: 16px;
    overflow-y: auto;
    color: var(--secondary-text);
    user-select: text;
  }
}

.dialog-button {
  width: 100%;
  min-height: 48px;
  margin-bottom: 4px;
  border-radius: 14px;
  background: light-dark(#d8e2ff, #2b4678);
  font-weight: 500;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  margin-bottom: 16px;

  img {
    display: block;
    width: 100%;
    border-radius: 14px;
  }
}

.shade {
  gap: 8px;
  padding: calc(var(--inset-top) + 16px) max(16px, 50% - 220px) var(--inset-bottom);
  overflow-y: auto;
  background: #0e1014;
  color: #ededef;
  color-scheme: dark;
}

.quick-settings {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: 12px;

  button {
    display: flex;
    align-items: center;
    gap: 10px;
    height: 68px;
    padding: 0 18px;
    border-radius: 24px;
    background: var(--surface);
    font-weight: 500;
  }

  [aria-pressed='true'] {
    background: var(--system-accent);
    color: #0e1014;
  }
}

.notification {
  padding: 16px 18px;
  border-radius: 24px;
  background: var(--surface);

  > :first-child {
    width: 100%;
    color: var(--secondary-text);
    text-align: left;
  }

  strong {
    display: block;
    color: #ededef;
    font-weight: 600;
  }
}

.notification-action {
  min-height: 40px;
  margin: 4px 20px -8px 0;
  color: var(--system-accent);
  font-weight: 500;
}

.shade-rest {
  flex: 1;
  min-height: 48px;
}
