.launcher {
  gap: min(20px, 2.5vh);
  padding: calc(var(--inset-top) + 4vh) 16px calc(var(--inset-bottom) + 1.5vh);
  overflow-y: auto;
  color: #fff;

  &::before {
    content: '';
    position: fixed;
    inset: 0;
    z-index: -1;
    background:
      radial-gradient(circle at 105% 22%, rgb(255 255 255 / 12%) 44vmin, transparent 44.2vmin),
      radial-gradient(circle at -10% 78%, rgb(20 10 60 / 12%) 70vmin, transparent 70.2vmin),
      linear-gradient(transparent 30%, rgb(20 10 50 / 40%));
  }

  header {
    margin-bottom: auto;
    padding: 0 14px;
    font-size: 16px;
    font-weight: 500;
  }

  time {
    display: block;
    font-size: min(64px, 12vh);
    line-height: 1.1;
    letter-spacing: -0.03em;
  }
}

.app-grid {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  row-gap: min(20px, 2vh);
  font-size: 12px;
  text-shadow: 0 1px 3px rgb(0 0 0 / 35%);

  @media (orientation: landscape) {
    grid-template-columns: repeat(auto-fit, minmax(62px, 1fr));
  }

  img {
    display: block;
    width: min(54px, 15vmin);
    margin: 0 auto 4px;
    border-radius: 50%;
    box-shadow: 0 2px 8px rgb(0 0 0 / 20%);
  }
}

.dock {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 8px;
  padding: 7px;
  border-radius: 28px;
  background: rgb(20 10 40 / 30%);
  font-size: 16px;
  font-weight: 500;

  img {
    width: 42px;
  }
}

.widgets {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  margin: 0 8px;
  font-size: 12px;
  font-weight: 500;

  button {
    display: flex;
    align-items: center;
    justify-content: center;
  }
}

.mini-panel {
  display: grid;
  grid-template: 72px 72px / 76px 76px;
  gap: 6px;
  padding: 8px;
  border-radius: 24px;

  button {
    flex-direction: column;
    gap: 2px;
    border-radius: 17px;
    line-height: 14px;
  }
}

.open-panel-widget {
  gap: 8px;
  height: 56px;
  padding: 0 12px;
  border-radius: 24px;
  line-height: 1.2;
}

.feed-row {
  display: flex;
  gap: 14px;
  padding: 12px 8px;

  img {
    width: 48px;
    border-radius: 50%;
  }

  &::after {
    content: '';
    flex: 1;
    background:
      linear-gradient(var(--fill-strong) 0 0) 0 8px / 45% 12px no-repeat,
      linear-gradient(var(--fill) 0 0) 0 29px / 90% 10px no-repeat;
  }
}

.game {
  align-items: center;
  justify-content: center;
  background: linear-gradient(#1b1450, #0a0820);
  color: #fff;
}

.game-board {
  display: grid;
  grid-template-columns: repeat(8, min(9vw, 6vh));
  gap: 3px;
  margin-top: 12px;

  span {
    aspect-ratio: 1;
    border-radius: 18%;
    background: rgb(255 255 255 / 6%);
  }

  [data-block='1'] {
    background: #3dd5c6;
  }

  [data-block='2'] {
    background: #ff7a8a;
  }

  [data-block='3'] {
    background: #ffc24b;
  }

  [data-block='4'] {
    background: #9b7cff;
  }
}
