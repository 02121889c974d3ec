import {Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PressTarget} from '../../../components/PressTarget';
import {RowContent} from '../../../components/RowContent';
import {useHasLargeText} from '../../../components/useHasLargeText';
import {getTileSize, type TilePlacement} from '../../../domain/layout';
import {formatTileSize} from '../../../domain/layoutEditing/describeLayout';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import {useColors} from '../../../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../theme/dimensions';
import {AppIcon} from '../../appPicker/AppIcon';
import {getTileControlProps} from '../getTileControlProps';
import {LIFT_DELAY_MS} from '../liftDelay';
import {findTileApp} from '../tileNames';
import type {LayoutEditor} from '../useLayoutEditor';

interface TileRowProps {
  editor: LayoutEditor;
  tile: TilePlacement;
  pageIndex: number;
  isFirstOnPage: boolean;
  isLastOnPage: boolean;
  isLifted: boolean;
  onLift(): void;
}

export function TileRow({
  editor,
  tile,
  pageIndex,
  isFirstOnPage,
  isLastOnPage,
  isLifted,
  onLift,
}: TileRowProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const sizeText = formatTileSize(getTileSize(tile));
  const app = findTileApp(tile, editor.installedApps);
  const isSelected = editor.selectedTile?.id === tile.id;
  const isOutlined = isLifted || isSelected;
  const surfaceStyle = {
    backgroundColor: isLifted ? colors.raised : colors.surface,
    borderColor: isOutlined ? colors.accent : colors.surface,
  };

  return (
    <View
      style={[
        styles.row,
        surfaceStyle,
        (isFirstOnPage || isOutlined) && styles.roundTop,
        (isLastOnPage || isOutlined) && styles.roundBottom,
        isLifted && styles.lifted,
      ]}
    >
      <PressTarget
        {...getTileControlProps(editor, tile, pageIndex)}
        rippleColor={colors.fillStrong}
        delayLongPress={LIFT_DELAY_MS}
        onLongPress={onLift}
        style={styles.main}
      >
        <RowContent
          title={editor.getTileName(tile)}
          icon={app ? undefined : TILE_CATALOG[tile.key].icon}
          leading={app && <AppIcon uri={app.iconUri} size={20} />}
          subtitle={hasLargeText ? sizeText : undefined}
          value={hasLargeText ? undefined : sizeText}
        />
      </PressTarget>
      {/* TalkBack uses the row's move actions instead. */}
      <Pressable aria-hidden accessible={false} onPressIn={onLift} style={styles.grip}>
        <Icon name="grip-vertical" color={colors.textSecondary} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.inner,
    overflow: 'hidden',
    userSelect: 'none',
  },
  roundTop: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  roundBottom: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  lifted: {boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)'},
  main: {flex: 1},
  grip: {width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
