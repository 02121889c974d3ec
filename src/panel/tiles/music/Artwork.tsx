import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {usePanelStyle} from '../../PanelStyleContext';

/** The note icon lies underneath, so it also stands in for an image that fails to load. */
export function Artwork({uri, size}: {uri: string | null; size: number}) {
  const {palette, cardRadius} = usePanelStyle();
  const shape = {width: size, height: size, borderRadius: Math.min(cardRadius, size * 0.22)};
  return (
    <View
      style={[styles.frame, shape, {backgroundColor: palette.track}, uri !== null && styles.shadow]}
    >
      <Icon name="music" size={Math.round(size * 0.42)} color={palette.text} />
      {uri !== null && <Image testID="artwork" source={{uri}} style={[styles.image, shape]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  shadow: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.4)'},
  image: {position: 'absolute'},
});
