import {useEffect, useMemo, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {EXIT_DURATION_MS, SPRINGS} from '../../theme/motion';
import {useReducedMotion} from '../useReducedMotion';

const DISMISS_DISTANCE_DP = 96;
const DISMISS_VELOCITY_DP_PER_MS = 0.8;

/** Spread `panHandlers` on the grip and translate the sheet by `dragOffset`. */
export function useDragToDismiss(onDismiss: () => void) {
  const isMotionReduced = useReducedMotion();
  const [dragOffset] = useState(() => new Animated.Value(0));
  // The responder outlives renders: a new one would lose the state of a drag in progress.
  const latestOnDismiss = useRef(onDismiss);
  useEffect(() => {
    latestOnDismiss.current = onDismiss;
  });

  const {panHandlers} = useMemo(() => {
    function moveBack(delay: number) {
      const config = {toValue: 0, delay, useNativeDriver: true};
      const animation = isMotionReduced
        ? Animated.timing(dragOffset, {...config, duration: 0})
        : Animated.spring(dragOffset, {...config, ...SPRINGS.sheet});
      animation.start();
    }

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, {dy}) => dragOffset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, {dy, vy}) => {
        if (dy > DISMISS_DISTANCE_DP || vy > DISMISS_VELOCITY_DP_PER_MS) {
          latestOnDismiss.current();
          // Seen only when the owner keeps the sheet open, to ask about unsaved input.
          moveBack(EXIT_DURATION_MS);
        } else {
          moveBack(0);
        }
      },
      onPanResponderTerminate: () => moveBack(0),
    });
  }, [dragOffset, isMotionReduced]);

  return {dragOffset, panHandlers};
}
