/** The app is monochrome, so that the only color on screen is the user's panel. */
export const LIGHT_COLORS = {
  background: '#F6F6F8',
  surface: '#FFFFFF',
  /** Sheets and dialogs. */
  raised: '#FFFFFF',
  /** Rows and fields on a `raised` surface. */
  raisedInset: '#F2F2F4',
  accent: '#111113',
  onAccent: '#FFFFFF',
  text: '#111113',
  textSecondary: '#5E5E66',
  /** The 3:1 edge of a control that has no label inside it. */
  outline: '#85858D',
  fill: 'rgba(0, 0, 0, 0.05)',
  fillStrong: 'rgba(0, 0, 0, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  /** The snackbar, which takes the opposite scheme. */
  inverse: '#26262A',
  onInverse: '#FFFFFF',
  errorIcon: '#D93B3B',
  errorText: '#B82A2A',
  errorFill: '#FBE9E9',
  successIcon: '#1F9D6A',
  successText: '#12734B',
  warningIcon: '#B87A00',
};

export type AppColors = typeof LIGHT_COLORS;

export const DARK_COLORS: AppColors = {
  background: '#000000',
  surface: '#121214',
  raised: '#1C1C1F',
  raisedInset: '#26262A',
  accent: '#FFFFFF',
  onAccent: '#000000',
  text: '#EDEDEF',
  textSecondary: '#A1A1A8',
  outline: '#85858D',
  fill: 'rgba(255, 255, 255, 0.08)',
  fillStrong: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  inverse: '#EDEDEF',
  onInverse: '#111113',
  errorIcon: '#FF6B6B',
  errorText: '#FF8A8A',
  errorFill: '#3A1B1D',
  successIcon: '#5EDBA5',
  successText: '#5EDBA5',
  warningIcon: '#F5B544',
};
