import {StyleSheet, View} from 'react-native';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {RADIUS} from '../theme/dimensions';
import {Icon} from './Icon';

/** The large icon above the title of a sheet or an empty state. */
export function IconDisc({name}: {name: IconName}) {
  const colors = useColors();
  return (
    <View style={[styles.disc, {backgroundColor: colors.fill}]}>
      <Icon name={name} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
