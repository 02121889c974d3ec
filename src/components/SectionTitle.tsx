import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/dimensions';
import {Text} from './Text';

export function SectionTitle({children}: {children: string}) {
  return (
    <Text role="heading" variant="label" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
});
