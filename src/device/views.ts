import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** Draws two or more evenly spaced `colors` from the top left to the bottom right. */
export interface GradientProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
}

export interface BlurProps {
  radius: number;
  /** One view that fills the blur and stays sharp. Android also blurs siblings drawn above it. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export interface QrCameraProps {
  isActive: boolean;
  /** Called repeatedly while a code is in view. */
  onCode(text: string): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
}

/** Views that need an Activity. Only the app root receives them, never the panel. */
export interface ActivityViews {
  /** Blurs what the app has drawn behind it. */
  Blur: ComponentType<BlurProps>;
  QrCamera: ComponentType<QrCameraProps>;
}
