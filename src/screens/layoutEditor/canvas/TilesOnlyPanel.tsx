import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelBackground} from '../../../panel/PanelBackground';
import {usePanelStyle} from '../../../panel/PanelStyleContext';

/** The panel without its header and profiles, which cannot be edited and would shrink the tiles. */
export function TilesOnlyPanel({children}: {children: ReactNode}) {
  const {theme, metrics} = usePanelStyle();

  return (
    <View
      style={[
        styles.panel,
        {width: metrics.width, paddingTop: metrics.padding, borderRadius: theme.cornerRadius},
      ]}
    >
      <PanelBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({panel: {overflow: 'hidden'}});
