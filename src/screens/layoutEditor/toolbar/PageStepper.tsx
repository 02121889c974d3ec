import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {LayoutEditor} from '../useLayoutEditor';

export function PageStepper({editor}: {editor: LayoutEditor}) {
  const {pageIndex, pageCount, setPageIndex} = editor;

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <Text
        aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
        aria-live="polite"
        variant="label"
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {`${pageIndex + 1}/${pageCount}`}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next page"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({stepper: {flexDirection: 'row', alignItems: 'center'}});
