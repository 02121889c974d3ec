import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {RADIUS} from '../theme/dimensions';
import {Text} from './Text';

export function StepNumber({value}: {value: number}) {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.disc, {backgroundColor: colors.fillStrong}]}>
      <Text variant="label" isTabular allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
