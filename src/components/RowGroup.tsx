import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {RADIUS, SPACING} from '../theme/dimensions';
import {SectionTitle} from './SectionTitle';
import {Text} from './Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  /** Each child element gets its own surface. */
  children: ReactNode;
}

export function RowGroup({title, footnote, children}: RowGroupProps) {
  const colors = useColors();

  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.rows}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map(row => (
            <View key={row.key} style={[styles.surface, {backgroundColor: colors.surface}]}>
              {row}
            </View>
          ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 2, borderRadius: RADIUS.card, overflow: 'hidden'},
  surface: {borderRadius: RADIUS.inner, overflow: 'hidden'},
  footnote: {paddingHorizontal: SPACING.md, paddingTop: SPACING.sm},
});
