import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';
import type {IconName} from '../../domain/icon';
import {SPACING} from '../../theme/dimensions';

interface PermissionHeadingProps {
  icon: IconName;
  title: string;
  summary: string;
}

export function PermissionHeading({icon, title, summary}: PermissionHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconDisc name={icon} />
      <Text role="heading" aria-live="polite" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" style={styles.summary}>
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.sm},
  title: {marginTop: SPACING.md, textAlign: 'center'},
  summary: {marginTop: SPACING.xs, textAlign: 'center'},
});
