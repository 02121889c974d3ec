import {StyleSheet, View} from 'react-native';
import {getTileSize, type TilePlacement} from '../../domain/layout';
import {Tile} from '../../panel/tiles/Tile';

/** The real tile as a picture: the control around it takes the touches and carries the label. */
export function TileFace({tile}: {tile: TilePlacement}) {
  return (
    <View aria-hidden style={styles.face}>
      <Tile tileKey={tile.key} size={getTileSize(tile)} packageName={tile.packageName} />
    </View>
  );
}

const styles = StyleSheet.create({face: {flex: 1, pointerEvents: 'none', userSelect: 'none'}});
