import {colord} from 'colord';
import {type ReactNode, useMemo} from 'react';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {PanelStyleContext, usePanelStyle} from '../../PanelStyleContext';
import {getCardStyle} from '../../parts/surfaceStyles';

/** Each tint keeps both of its text colors at 4.5:1 over any artwork, from white to black. */
export const ARTWORK_PALETTES = {
  dark: {
    tint: 'rgba(0, 0, 0, 0.6)',
    text: '#FFFFFF',
    secondaryText: 'rgba(255, 255, 255, 0.86)',
    track: 'rgba(255, 255, 255, 0.2)',
  },
  light: {
    tint: 'rgba(255, 255, 255, 0.66)',
    text: '#111113',
    secondaryText: 'rgba(17, 17, 19, 0.8)',
    track: 'rgba(17, 17, 19, 0.14)',
  },
};

interface ArtworkCardProps {
  artworkUri: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card whose backdrop is the blurred artwork, or the theme's tile color without one. */
export function ArtworkCard({artworkUri, style, children}: ArtworkCardProps) {
  const panelStyle = usePanelStyle();
  const colors = ARTWORK_PALETTES[colord(panelStyle.palette.text).isLight() ? 'dark' : 'light'];
  const artworkStyle = useMemo(
    () => ({...panelStyle, palette: {...panelStyle.palette, ...colors}}),
    [panelStyle, colors],
  );
  return (
    <View style={[getCardStyle(panelStyle), style]}>
      {artworkUri !== null && (
        <View style={[styles.backdrop, {borderRadius: panelStyle.cardRadius}]}>
          <Image source={{uri: artworkUri}} blurRadius={24} style={styles.image} />
          <View style={[StyleSheet.absoluteFill, {backgroundColor: colors.tint}]} />
        </View>
      )}
      <PanelStyleContext value={artworkUri === null ? panelStyle : artworkStyle}>
        {children}
      </PanelStyleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  // The scale pushes the blur's faded edge outside the card.
  image: {...StyleSheet.absoluteFill, transform: [{scale: 1.5}]},
});
