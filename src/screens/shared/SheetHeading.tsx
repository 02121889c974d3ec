import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/IconDisc';
import {ModalTitle} from '../../components/modal/ModalTitle';
import {Text} from '../../components/Text';
import type {IconName} from '../../domain/icon';
import {SPACING} from '../../theme/dimensions';
import {useIsTallWindow} from './useIsTallWindow';

interface SheetHeadingProps {
  icon: IconName;
  title: string;
  summary: string;
}

/** Opens a sheet that has `isTitleHidden`. */
export function SheetHeading({icon, title, summary}: SheetHeadingProps) {
  const isTallWindow = useIsTallWindow();

  return (
    <View style={styles.heading}>
      {isTallWindow && (
        <View style={styles.icon}>
          <IconDisc name={icon} />
        </View>
      )}
      <ModalTitle title={title} style={styles.title} />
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
  summary: {maxWidth: 400, alignSelf: 'center', marginTop: SPACING.xs, textAlign: 'center'},
});
