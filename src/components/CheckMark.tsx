import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {RADIUS} from '../theme/dimensions';
import {Icon} from './Icon';

/** The drawing of a checkbox. The row around it carries the role and the state. */
export function CheckMark({isChecked}: {isChecked: boolean}) {
  const colors = useColors();
  const colorStyle = isChecked
    ? {borderColor: colors.accent, backgroundColor: colors.accent}
    : {borderColor: colors.outline};

  return (
    <View style={[styles.circle, colorStyle]}>
      {isChecked && <Icon name="check" size={15} color={colors.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
