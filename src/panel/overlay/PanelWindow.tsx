import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '../../components/useReducedMotion';
import {useData, useDeviceState, useRuntime} from '../../services/hooks';
import {ignoreFailure} from '../../services/ignoreFailure';
import {JUSTIFICATIONS} from '../panelMetrics';
import {createEnterAnimation, createExitAnimation, createMotionStyle} from '../panelMotion';
import {usePanelStyle} from '../PanelStyleContext';
import {useIsCountingDown} from '../tiles/recorder/useIsCountingDown';
import {useReportBounds} from './useReportBounds';

interface PanelWindowProps {
  /** The distance that the panel keeps from each edge of the window. */
  margins: EdgeInsets;
  children: ReactNode;
}

/**
 * Positions the panel in the overlay window and plays its entrance and exit. Only this component
 * renders when the panel opens: `children` stay mounted and unchanged.
 */
export function PanelWindow({margins, children}: PanelWindowProps) {
  const {overlay} = useRuntime().device;
  const {palette, metrics} = usePanelStyle();
  const reportBounds = useReportBounds();
  const isMotionReduced = useReducedMotion();
  const phase = useDeviceState(snapshot => snapshot.overlay?.panelPhase ?? 'closed');
  const {position, chosenAnimation, side} = useData(({settings, handle}) => ({
    position: settings.panelPosition,
    chosenAnimation: settings.openAnimation,
    side: handle.side,
  }));
  const isCountingDown = useIsCountingDown();
  const animation = isMotionReduced ? 'fade' : chosenAnimation;
  const [progress] = useState(() => new Animated.Value(0));
  const motionStyle = useMemo(
    () => createMotionStyle(progress, {animation, position, side, distance: metrics.width}),
    [progress, animation, position, side, metrics.width],
  );

  useEffect(() => {
    if (phase === 'open') {
      createEnterAnimation(progress, animation).start();
    } else if (phase === 'closing') {
      createExitAnimation(progress).start(({finished}) => {
        if (finished) {
          ignoreFailure(overlay.finishClose());
        }
      });
    } else {
      progress.setValue(0);
    }
  }, [phase, progress, animation, overlay]);

  return (
    <View
      aria-hidden={phase === 'closed'}
      style={[
        styles.window,
        {
          justifyContent: JUSTIFICATIONS[isCountingDown ? 'center' : position],
          paddingTop: margins.top,
          paddingRight: margins.right,
          paddingBottom: margins.bottom,
          paddingLeft: margins.left,
        },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: palette.scrim, opacity: motionStyle.opacity},
        ]}
      />
      <View onLayout={reportBounds}>
        <Animated.View role="dialog" aria-label="Control panel" style={motionStyle}>
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({window: {flex: 1, alignItems: 'center'}});
