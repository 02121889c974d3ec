import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BOTTOM_FADE_HEIGHT, BottomFade} from '../../components/BottomFade';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useColors} from '../../theme/ColorsContext';
import {CONTENT_COLUMN, GUTTER, RADIUS, SPACING} from '../../theme/dimensions';
import {RecyclingList} from '../shared/RecyclingList';
import {StackScreen} from '../shared/StackScreen';
import licenseData from './licenseData.json';
import {type Library, LicenseSheet} from './LicenseSheet';

const INTRODUCTION =
  "Sidelight is built with these projects. It also uses Google's Play Billing and ML Kit libraries, under Google's terms.";

export function LicensesScreen() {
  const colors = useColors();
  const [shownLibrary, setShownLibrary] = useState<Library | null>(null);
  const {libraries} = licenseData;

  return (
    <StackScreen title="Open-source licenses" isScrollable={false} isCentered>
      <View style={styles.column}>
        <RecyclingList
          data={libraries}
          keyExtractor={library => library.name}
          ListHeaderComponent={
            <Text tone="secondary" style={styles.introduction}>
              {INTRODUCTION}
            </Text>
          }
          renderItem={({item: library, index}) => (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === libraries.length - 1 && styles.lastRow,
                {backgroundColor: colors.surface},
              ]}
            >
              <Row
                title={library.name}
                subtitle={library.license}
                hasChevron
                onPress={() => setShownLibrary(library)}
              />
            </View>
          )}
          contentContainerStyle={styles.content}
        />
        <BottomFade />
      </View>
      {shownLibrary && (
        <LicenseSheet library={shownLibrary} onClose={() => setShownLibrary(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  column: {...CONTENT_COLUMN, flex: 1},
  content: {paddingHorizontal: GUTTER, paddingBottom: BOTTOM_FADE_HEIGHT},
  introduction: {paddingTop: SPACING.xs, paddingBottom: SPACING.lg},
  row: {marginBottom: 2, borderRadius: RADIUS.inner, overflow: 'hidden'},
  firstRow: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  lastRow: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
});
