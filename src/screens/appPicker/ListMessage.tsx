import type {ComponentProps} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';

/** Takes the list's space, and scrolls where landscape or the keyboard leaves too little. */
export function ListMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
