import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../domain/icon';
import {usePanelStyle} from '../PanelStyleContext';

interface SliderTrackProps {
  /** From 0 to 1. */
  fraction: number;
  height: number;
  icon?: IconName;
}

/** The thick track of a panel slider. The icon takes the accent's text color where it is covered. */
export function SliderTrack({fraction, height, icon}: SliderTrackProps) {
  const {palette, controlRadius} = usePanelStyle();
  const borderRadius = Math.min(controlRadius, height / 2);
  const iconSize = Math.min(Math.round(height / 2), 22);

  function renderIcon(color: string) {
    return (
      icon && (
        <View style={[styles.icon, {left: Math.min(height * 0.3, 16)}]}>
          <Icon name={icon} size={iconSize} color={color} />
        </View>
      )
    );
  }

  return (
    <View style={[styles.clip, {height, borderRadius, backgroundColor: palette.track}]}>
      {renderIcon(palette.text)}
      <View
        style={[
          styles.clip,
          {height, width: `${fraction * 100}%`, backgroundColor: palette.accent},
        ]}
      >
        {renderIcon(palette.onAccent)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  icon: {position: 'absolute', top: 0, bottom: 0, width: 24, justifyContent: 'center'},
});
