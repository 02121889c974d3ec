export const SPRINGS = {
  press: {mass: 1, stiffness: 1400, damping: 67},
  sheet: {mass: 1, stiffness: 700, damping: 48},
  large: {mass: 1, stiffness: 300, damping: 31},
} as const;

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.7;
export const EXIT_DURATION_MS = 180;
