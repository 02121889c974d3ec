import {StyleSheet, View, type ViewProps} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {RADIUS, SPACING} from '../theme/dimensions';

export function Card({style, ...viewProps}: ViewProps) {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, {backgroundColor: colors.surface}, style]} />;
}

const styles = StyleSheet.create({card: {padding: SPACING.lg, borderRadius: RADIUS.card}});
