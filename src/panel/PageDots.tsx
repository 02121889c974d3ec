import {StyleSheet, View} from 'react-native';
import {usePanelStyle} from './PanelStyleContext';
import {PanelText} from './parts/PanelText';

const MAX_DOT_COUNT = 12;

export function PageDots({pageIndex, pageCount}: {pageIndex: number; pageCount: number}) {
  const {palette} = usePanelStyle();
  const label = `Page ${pageIndex + 1} of ${pageCount}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {pageCount > MAX_DOT_COUNT ? (
        <PanelText variant="caption" isSecondary isTabular>
          {label}
        </PanelText>
      ) : (
        Array.from({length: pageCount}, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex && styles.currentDot,
              {backgroundColor: palette.text},
            ]}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, height: 18},
  dot: {width: 5, height: 5, borderRadius: 3, opacity: 0.35},
  currentDot: {width: 14, opacity: 1},
});
