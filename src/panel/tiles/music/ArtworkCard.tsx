import {type ReactNode, useMemo} from 'react';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {PanelStyleContext, usePanelStyle} from '../../PanelStyleContext';
import {getCardStyle, getOutlineStyle} from '../../parts/surfaceStyles';
import {createArtworkColors} from './createArtworkColors';

interface ArtworkCardProps {
  artworkUri: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card whose backdrop is the blurred artwork, or the theme's tile color without one. */
export function ArtworkCard({artworkUri, style, children}: ArtworkCardProps) {
  const panelStyle = usePanelStyle();
  const {palette, cardRadius} = panelStyle;
  const colors = useMemo(() => createArtworkColors(palette), [palette]);
  const artworkStyle = useMemo(
    () => ({...panelStyle, palette: {...panelStyle.palette, ...colors}}),
    [panelStyle, colors],
  );
  return (
    <View style={[getCardStyle(panelStyle), style]}>
      {artworkUri !== null && (
        <View style={[styles.backdrop, {borderRadius: cardRadius}]}>
          <Image source={{uri: artworkUri}} blurRadius={24} style={styles.image} />
          <View
            style={[
              StyleSheet.absoluteFill,
              {backgroundColor: colors.tint, borderRadius: cardRadius},
              getOutlineStyle(palette.tileBorder),
            ]}
          />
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
