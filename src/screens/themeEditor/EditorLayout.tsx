import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';

interface EditorLayoutProps {
  hasTwoColumns: boolean;
  /** Hides the controls without resetting them. */
  isPreviewEnlarged: boolean;
  preview: ReactNode;
  controls: ReactNode;
}

/** Gives each part a size that ignores its content, so that no control moves during a drag. */
export function EditorLayout({
  hasTwoColumns,
  isPreviewEnlarged,
  preview,
  controls,
}: EditorLayoutProps) {
  return (
    <View style={[styles.layout, hasTwoColumns ? styles.landscape : CONTENT_COLUMN]}>
      <View style={styles.preview}>{preview}</View>
      <View
        style={[
          hasTwoColumns ? styles.landscapeControls : styles.portraitControls,
          isPreviewEnlarged && styles.hidden,
        ]}
      >
        {controls}
      </View>
    </View>
  );
}

/** The tabs and the tallest group of controls, at the default font scale. */
const CONTROLS_HEIGHT = 330;

const styles = StyleSheet.create({
  layout: {flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER},
  landscape: {flexDirection: 'row', paddingBottom: SPACING.xs},
  preview: {flex: 1, gap: SPACING.xs},
  portraitControls: {height: CONTROLS_HEIGHT, maxHeight: '57%'},
  landscapeControls: {width: '54%', maxWidth: 480},
  hidden: {display: 'none'},
});
