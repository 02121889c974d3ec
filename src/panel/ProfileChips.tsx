import {memo, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useCenteredSelection} from '../components/useCenteredSelection';
import {listProfiles} from '../domain/profile';
import {useData} from '../services/hooks';
import {usePanelStyle} from './PanelStyleContext';
import {useIsPreview} from './panelUiStore';
import {CHIP_TARGET_OVERHANG, ProfileChip} from './ProfileChip';

/** A preview cannot scroll, so it draws no more chips than could show. */
const MAX_PREVIEW_CHIP_COUNT = 6;

/** The four built-in profiles fill the row. With more profiles the row scrolls. */
export const ProfileChips = memo(function Chips() {
  const {metrics} = usePanelStyle();
  const isPreview = useIsPreview();
  const storedProfiles = useData(({profiles}) => profiles);
  const profiles = useMemo(() => listProfiles(storedProfiles), [storedProfiles]);
  const shownProfiles = isPreview ? profiles.slice(0, MAX_PREVIEW_CHIP_COUNT) : profiles;
  const activeProfileId = useData(({settings}) => settings.activeProfileId);
  const {scrollViewRef, onViewportLayout, onItemLayout} = useCenteredSelection(activeProfileId);
  const isRoomy = profiles.some(profile => !profile.builtIn);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      scrollEnabled={!isPreview}
      showsHorizontalScrollIndicator={false}
      overScrollMode="never"
      onLayout={onViewportLayout}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View
        role="group"
        aria-label="Profiles"
        style={[styles.row, {paddingHorizontal: metrics.padding}]}
      >
        {shownProfiles.map(profile => (
          <ProfileChip
            key={profile.id}
            profile={profile}
            isActive={profile.id === activeProfileId}
            isRoomy={isRoomy}
            onLayout={event => onItemLayout(profile.id, event)}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The margin keeps the visible padding below the pills even.
  scrollView: {flexGrow: 0, flexShrink: 0, marginBottom: -CHIP_TARGET_OVERHANG},
  content: {flexGrow: 1},
  row: {flexGrow: 1, flexDirection: 'row', gap: 6},
});
