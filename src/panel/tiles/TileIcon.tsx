import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import type {TileSize} from '../../domain/layout';
import type {TileStatus} from '../../services/tiles/tileStatus';
import {usePanelStyle} from '../PanelStyleContext';
import {IconShape} from '../parts/IconShape';
import {PanelText} from '../parts/PanelText';

const SHAPE_SCALES: Record<TileSize, number> = {'1x1': 1, '2x1': 0.8, '2x2': 1.1};

interface TileIconProps {
  status: TileStatus;
  size: TileSize;
  renderIcon?(size: number): ReactNode;
}

/** A tile's icon in the theme's shape. At 1×1 the shape also holds the state. */
export function TileIcon({status, size, renderIcon}: TileIconProps) {
  const {palette, metrics} = usePanelStyle();
  const shapeSize = Math.round(metrics.shapeSize * SHAPE_SCALES[size]);
  const hasStatusText = size === '1x1' && status.statusText !== '';
  const iconSize = Math.round(shapeSize * (hasStatusText ? 0.36 : 0.43));
  const inactiveColor = status.mode === 'unsupported' ? palette.secondaryText : palette.text;
  const color = status.isActive ? palette.onAccent : inactiveColor;
  return (
    <IconShape size={shapeSize} isActive={status.isActive} isOnCard={size !== '1x1'}>
      {renderIcon?.(shapeSize) ?? <Icon name={status.icon} size={iconSize} color={color} />}
      {hasStatusText && (
        <PanelText
          variant="caption"
          color={color}
          isTabular
          style={[styles.statusText, {fontSize: shapeSize * 0.185}]}
        >
          {status.statusText}
        </PanelText>
      )}
    </IconShape>
  );
}

const styles = StyleSheet.create({statusText: {marginTop: 1, marginBottom: -3}});
