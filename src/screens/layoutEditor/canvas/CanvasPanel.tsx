import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelBackground} from '../../../panel/PanelBackground';
import {PanelHeader} from '../../../panel/PanelHeader';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {ProfileChips} from '../../../panel/ProfileChips';

interface CanvasPanelProps {
  /** Leaves out the header and the profiles, which would shrink the tiles. */
  isTilesOnly: boolean;
  children: ReactNode;
}

/** The panel around the tiles. Its header and profiles cannot be edited, so they are pictures. */
export function CanvasPanel({isTilesOnly, children}: CanvasPanelProps) {
  const {theme, metrics} = usePanelStyle();

  return (
    <View
      style={[
        styles.panel,
        {width: metrics.width, borderRadius: theme.cornerRadius},
        isTilesOnly ? {paddingTop: metrics.padding} : {paddingBottom: metrics.padding},
      ]}
    >
      <PanelBackground />
      {!isTilesOnly && (
        <View aria-hidden style={styles.picture}>
          <PanelHeader />
        </View>
      )}
      {children}
      {!isTilesOnly && (
        <View aria-hidden style={styles.picture}>
          <ProfileChips />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({panel: {overflow: 'hidden'}, picture: {pointerEvents: 'none'}});
