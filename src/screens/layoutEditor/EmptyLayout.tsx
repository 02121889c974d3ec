import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS} from '../../theme/dimensions';

export function EmptyLayout({onAddTile}: {onAddTile(): void}) {
  const colors = useColors();

  return (
    <ScrollView
      style={[styles.card, {backgroundColor: colors.surface}]}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="grid"
        title="No tiles yet"
        message="Fill your panel with the controls and apps you use most."
        action={{title: 'Browse tiles', onPress: onAddTile}}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({card: {borderRadius: RADIUS.card}, content: {flexGrow: 1}});
