import {useContext} from 'react';
import {FeedbackContext} from './FeedbackContext';

export function useReducedMotion(): boolean {
  return useContext(FeedbackContext).isMotionReduced;
}
