import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {SPACING} from '../theme/dimensions';
import {Icon} from './Icon';
import {PressTarget} from './PressTarget';
import {getRowLabel, RowContent, type RowContentProps} from './RowContent';

interface RowProps extends RowContentProps {
  /** What TalkBack reads. By default: the title, the subtitle and the value. */
  label?: string;
  onPress?: () => void;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  /** A control of its own. It sits outside the row's target, so that TalkBack reaches both. */
  trailing?: ReactNode;
}

export function Row({label, onPress, hasChevron = false, trailing, ...contentProps}: RowProps) {
  const colors = useColors();
  const rowLabel = label ?? getRowLabel(contentProps);
  const content = (
    <RowContent {...contentProps}>
      {hasChevron && <Icon name="chevron-right" color={colors.textSecondary} />}
    </RowContent>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressTarget
          label={rowLabel}
          rippleColor={colors.fillStrong}
          disabled={contentProps.isDisabled}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </PressTarget>
      ) : (
        <View accessible aria-label={rowLabel} style={styles.main}>
          {content}
        </View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {flex: 1},
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.sm,
    paddingRight: SPACING.md,
  },
});
