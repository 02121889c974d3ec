import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useColors} from '../../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../../theme/dimensions';

export function PageHeading({pageIndex, isNewPage}: {pageIndex: number; isNewPage: boolean}) {
  const colors = useColors();

  return (
    <View style={styles.heading}>
      {isNewPage ? (
        <View style={[styles.dropArea, {borderColor: colors.outline}]}>
          <Text variant="caption" tone="secondary" style={styles.hint}>
            Drag a tile past here to start a new page
          </Text>
        </View>
      ) : (
        <SectionTitle>{`Page ${pageIndex + 1}`}</SectionTitle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.sm},
  dropArea: {padding: SPACING.lg, borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.card},
  hint: {textAlign: 'center'},
});
