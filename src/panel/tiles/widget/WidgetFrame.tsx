import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {TileSize} from '../../../domain/layout';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import type {WidgetKey} from '../../../domain/tileKeys';
import {useRuntime} from '../../../services/hooks';
import {pressWidget} from '../../../services/tiles/widgets';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {getCardStyle} from '../../parts/surfaceStyles';
import {usePanelActions} from '../../usePanelActions';
import {useTileSettings} from '../useTileSettings';

interface WidgetFrameProps {
  tileKey: WidgetKey;
  size: TileSize;
  /** What the widget shows, in words. Undefined when the phone did not report it. */
  description?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The card of a widget, which TalkBack reads as one button. */
export function WidgetFrame({tileKey, size, description, style, children}: WidgetFrameProps) {
  const runtime = useRuntime();
  const panelStyle = usePanelStyle();
  const {report} = usePanelActions();
  const openSettings = useTileSettings(tileKey);
  const {label, icon} = TILE_CATALOG[tileKey];
  const isUnknown = description === undefined;
  return (
    <PanelPressable
      label={`${label}, ${description ?? 'Unavailable'}`}
      onPress={() => report(pressWidget(runtime, tileKey))}
      onLongPress={openSettings}
      style={[getCardStyle(panelStyle), (isUnknown || size === '1x1') && styles.centered, style]}
    >
      {isUnknown ? (
        <>
          <Icon
            name={icon}
            size={size === '2x2' ? 40 : 20}
            color={panelStyle.palette.secondaryText}
          />
          <PanelText variant="label" style={styles.label}>
            {label}
          </PanelText>
          <PanelText variant="caption" isSecondary>
            No data
          </PanelText>
        </>
      ) : (
        children
      )}
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center', padding: 0},
  label: {marginTop: 6},
});
