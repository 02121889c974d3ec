import {createContext} from 'react';

export interface FeedbackPreferences {
  isHapticsEnabled: boolean;
  isMotionReduced: boolean;
}

export const FeedbackContext = createContext<FeedbackPreferences>({
  isHapticsEnabled: true,
  isMotionReduced: false,
});
