import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {findTheme} from '../../domain/themes/resolveTheme';
import {useData} from '../../services/hooks';
import {listPremiumThemes} from '../../services/pro/premiumThemes';
import {SPACING} from '../../theme/dimensions';
import type {ScreenProps} from '../routes';
import {Headline} from '../shared/Headline';
import {StackScreen} from '../shared/StackScreen';
import {useIsLandscape} from '../shared/useIsLandscape';
import {Checkout} from './Checkout';
import {ProBenefits} from './ProBenefits';
import {ThemeShowcase} from './ThemeShowcase';
import {useProStatus} from './useProStatus';

export function ProScreen({route, navigation}: ScreenProps<'Pro'>) {
  const isLandscape = useIsLandscape();
  const status = useProStatus();
  const savedThemes = useData(data => data.themes);
  const {themeId} = route.params;

  const {featuredTheme, themes} = useMemo(() => {
    const theme = themeId ? findTheme(themeId, {savedThemes, wallpaperColors: null}) : undefined;
    const otherThemes = listPremiumThemes().filter(({id}) => id !== themeId);
    return {featuredTheme: theme, themes: theme ? [theme, ...otherThemes] : otherThemes};
  }, [themeId, savedThemes]);

  const isOwned = status === 'owned';
  const offerTitle = featuredTheme
    ? `Get ${featuredTheme.name} and ${themes.length - 1} more`
    : 'Unlock every theme';
  const headline = isOwned ? (
    <Headline title="Thank you!" message="Pro is yours. Every theme is unlocked." />
  ) : (
    <Headline title={offerTitle} message="Pay once. No subscription." />
  );
  const showcase = <ThemeShowcase key={themeId} themes={themes} />;
  const benefits = <ProBenefits isUnlocked={isOwned} />;

  return (
    <StackScreen
      title="Sidelight Pro"
      footer={
        isOwned ? (
          <Button title="Done" variant="filled" onPress={navigation.goBack} />
        ) : (
          <Checkout status={status} />
        )
      }
    >
      {isLandscape ? (
        <View style={styles.columns}>
          <View style={styles.column}>{showcase}</View>
          <View style={styles.column}>
            {headline}
            {benefits}
          </View>
        </View>
      ) : (
        <>
          {headline}
          {showcase}
          {benefits}
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: SPACING.xl},
  column: {flex: 1, gap: SPACING.md},
});
