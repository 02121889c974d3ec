import {StyleSheet, View} from 'react-native';
import {getTileSize, type TilePlacement} from '../domain/layout';
import {getTileFrame} from './panelMetrics';
import {usePanelStyle} from './PanelStyleContext';
import {Tile} from './tiles/Tile';

export function PlacedTile({tile}: {tile: TilePlacement}) {
  const {metrics} = usePanelStyle();
  return (
    <View style={[styles.cell, getTileFrame(tile, metrics)]}>
      <Tile tileKey={tile.key} size={getTileSize(tile)} packageName={tile.packageName} />
    </View>
  );
}

const styles = StyleSheet.create({cell: {position: 'absolute'}});
