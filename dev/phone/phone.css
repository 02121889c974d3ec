@import './launcher.css';
@import './system.css';

:root {
  --inset-top: 28px;
  --inset-bottom: 20px;
  --keyboard-height: 0px;
}

/* A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads those values as
   the padding of this element, so the padding carries the simulated bars to both roots. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.phone {
  position: fixed;
  inset: 0;
  overflow: clip;
  user-select: none;
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.layer[inert] {
  visibility: hidden;
  opacity: 0;
}

/* The app's KeyboardAvoidingView, which react-native-web renders as a plain view. */
.app-window > * > * > * {
  padding-bottom: var(--keyboard-height);
}

.app-window::after {
  content: '';
  position: absolute;
  inset: auto 0 0;
  height: var(--keyboard-height);
  background: #85858d;
}

.panel-window {
  transition: backdrop-filter 0.15s;
}

.screen-off {
  align-items: center;
  justify-content: center;
  background: #000;
  color: #85858d;
}

.handle-track {
  position: absolute;
  inset: var(--inset-top) 0 var(--inset-bottom);
  pointer-events: none;
}

.handle {
  position: absolute;
  display: flex;
  align-items: stretch;
  width: 28px;
  max-height: 100%;
  padding: 3px;
  pointer-events: auto;
  touch-action: none;
  cursor: grab;

  &::before {
    content: '';
    width: 5px;
    border: 1px solid rgb(17 17 19 / 67%);
    border-radius: 6px;
    background: #fff padding-box;
    transition: width 0.12s;
  }

  &:active::before {
    width: 9px;
  }
}

.handle-right {
  justify-content: flex-end;
}

.phone:has(.dark-surface) .system-bars {
  color: #fff;
}

.status-bar,
.corner {
  position: absolute;
  top: 0;
  right: 0;
  height: var(--inset-top);
  touch-action: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  padding: 4px 22px 0;
  font-size: 13px;
  font-weight: 500;
}

.corner {
  width: 25%;
}

.status-time {
  margin-right: auto;
}

.status-rec {
  padding: 0 6px;
  border-radius: 8px;
  background: #c92a2a;
  color: #fff;
  font-size: 10px;
  line-height: 16px;
}

.gesture-bar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 54px);
  width: 108px;
  height: var(--inset-bottom);

  &::before {
    content: '';
    display: block;
    height: 4px;
    border-radius: 2px;
    background: currentColor;
    opacity: 0.8;
  }
}

.toast {
  position: absolute;
  bottom: 64px;
  left: 50%;
  translate: -50%;
  padding: 10px 18px;
  border-radius: 20px;
  background: #2b2b30;
  color: #fff;
  white-space: nowrap;
  pointer-events: none;
  animation: hide-toast 0.3s 2s forwards;
}

@keyframes hide-toast {
  to {
    visibility: hidden;
    opacity: 0;
  }
}
