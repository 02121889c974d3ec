import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';
import type {IconName} from '../../domain/icon';
import {SPACING} from '../../theme/dimensions';
import {useIsLandscape} from '../shared/useIsLandscape';

interface PermissionHeadingProps {
  icon: IconName;
  title: string;
  summary: string;
}

export function PermissionHeading({icon, title, summary}: PermissionHeadingProps) {
  const isLandscape = useIsLandscape();

  return (
    <View style={styles.heading}>
      {!isLandscape && (
        <View style={styles.icon}>
          <IconDisc name={icon} />
        </View>
      )}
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
  icon: {marginBottom: SPACING.md},
  title: {textAlign: 'center'},
  summary: {marginTop: SPACING.xs, textAlign: 'center'},
});
