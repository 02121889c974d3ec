import {StyleSheet, View} from 'react-native';
import {BOTTOM_FADE_HEIGHT, BottomFade} from '../../../components/BottomFade';
import {ChoiceRow} from '../../../components/ChoiceRow';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {SETTING_NAMES} from '../../../domain/profiles/describeReport';
import type {Theme} from '../../../domain/theme';
import {isThemeLocked} from '../../../domain/themes/isThemeLocked';
import {RecyclingList} from '../../shared/RecyclingList';
import {ThemeThumbnail} from '../../themes/ThemeThumbnail';

const THUMBNAIL_SIZE = 48;

interface ThemeSheetProps {
  themes: readonly Theme[];
  selectedThemeId: string | null;
  isPro: boolean;
  onSelect(themeId: string | null): void;
  onClose(): void;
}

export function ThemeSheet({themes, selectedThemeId, isPro, onSelect, onClose}: ThemeSheetProps) {
  return (
    <Sheet title={SETTING_NAMES.theme} isFullHeight onClose={onClose}>
      <RecyclingList
        data={themes}
        keyExtractor={theme => theme.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ChoiceRow
            title="Leave"
            subtitle="Keeps whichever theme is on"
            leading={
              <View style={styles.leaveIcon}>
                <Icon name="minus-circle" />
              </View>
            }
            isSelected={selectedThemeId === null}
            onPress={() => onSelect(null)}
          />
        }
        renderItem={({item: theme}) => (
          <ChoiceRow
            title={theme.name}
            subtitle={isThemeLocked(theme, isPro) ? 'Needs Pro' : undefined}
            leading={<ThemeThumbnail theme={theme} size={THUMBNAIL_SIZE} />}
            isSelected={theme.id === selectedThemeId}
            onPress={() => onSelect(theme.id)}
          />
        )}
      />
      <BottomFade />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: BOTTOM_FADE_HEIGHT},
  leaveIcon: {width: THUMBNAIL_SIZE, alignItems: 'center'},
});
