import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/dimensions';

export function PageHeading({pageIndex, isNewPage}: {pageIndex: number; isNewPage: boolean}) {
  return (
    <View style={styles.heading}>
      {isNewPage ? (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          Drag a tile below this line to start a new page
        </Text>
      ) : (
        <SectionTitle>{`Page ${pageIndex + 1}`}</SectionTitle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.sm},
  hint: {padding: SPACING.lg, textAlign: 'center'},
});
