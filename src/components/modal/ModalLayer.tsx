import {useEffect, useMemo, useState} from 'react';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {ColorsContext, useColors} from '../../theme/ColorsContext';
import {EXIT_DURATION_MS, SPRINGS} from '../../theme/motion';
import {useBackHandler} from '../useBackHandler';
import {useReducedMotion} from '../useReducedMotion';
import type {ModalEntry} from './ModalContext';

interface ModalLayerProps {
  entry: ModalEntry;
  isOpen: boolean;
  /** Only the top layer takes touches, Back and TalkBack's focus. */
  isTop: boolean;
  onExited(id: string): void;
}

export function ModalLayer({entry, isOpen, isTop, onExited}: ModalLayerProps) {
  const colors = useColors();
  const raisedColors = useMemo(
    () => ({...colors, background: colors.raised, surface: colors.raisedInset}),
    [colors],
  );
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const {id} = entry;

  useEffect(() => {
    const config = {toValue: isOpen ? 1 : 0, useNativeDriver: true};
    const animation =
      isOpen && !isMotionReduced
        ? Animated.spring(progress, {...config, ...SPRINGS.sheet, overshootClamping: true})
        : Animated.timing(progress, {...config, duration: isMotionReduced ? 0 : EXIT_DURATION_MS});
    animation.start(({finished}) => {
      if (finished && !isOpen) {
        onExited(id);
      }
    });
    return () => animation.stop();
  }, [id, isMotionReduced, isOpen, onExited, progress]);

  useBackHandler(() => entry.onDismiss(), isTop);

  return (
    <View aria-hidden={!isTop} style={[StyleSheet.absoluteFill, !isTop && styles.inert]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim, opacity: progress}]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => entry.onDismiss()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <ColorsContext value={raisedColors}>{entry.render(progress)}</ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});
