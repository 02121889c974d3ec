import type {ComponentProps} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconDisc} from '../../components/IconDisc';
import {Text} from '../../components/Text';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {CONTENT_COLUMN, SPACING} from '../../theme/dimensions';

/** An `EmptyState` that becomes a row in a short window, so that its action stays in view. */
export function CameraMessage(props: ComponentProps<typeof EmptyState>) {
  const isShortWindow = useIsShortWindow();
  const {icon, title, message, action} = props;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isShortWindow ? (
        <View style={styles.row}>
          <IconDisc name={icon} />
          <View style={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="secondary">{message}</Text>
          </View>
          {action && <Button {...action} />}
        </View>
      ) : (
        <EmptyState {...props} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  texts: {flex: 1, gap: SPACING.xs},
});
