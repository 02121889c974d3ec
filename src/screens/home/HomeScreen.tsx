import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/RowGroup';
import {useHasLargeText} from '../../components/useHasLargeText';
import {useData} from '../../services/hooks';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme/dimensions';
import {AdSlot} from '../ads/AdSlot';
import {HOUSE_ADS} from '../ads/HouseBanner';
import {GuideLink} from '../guide/GuideLink';
import {TabScreen} from '../shared/TabScreen';
import {useIsLandscape} from '../shared/useIsLandscape';
import {useIsTallWindow} from '../shared/useIsTallWindow';
import {useTabScreenWidth} from '../shared/useTabScreenWidth';
import {DamagedDataNotice} from './DamagedDataNotice';
import {FirstLaunchCard} from './FirstLaunchCard';
import {HandleRow} from './HandleRow';
import {LayoutRow} from './LayoutRow';
import {ProRow} from './ProRow';
import {SettingsButton} from './SettingsButton';
import {SetupCheckRow} from './SetupCheckRow';
import {StatusCard} from './StatusCard';
import {ThemeRow} from './ThemeRow';
import {usePanelService} from './usePanelService';

/** In landscape a single column would show nothing but the status. */
function useFitsTwoColumns(): boolean {
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  return useTabScreenWidth() >= MAX_CONTENT_WIDTH && isLandscape && !hasLargeText;
}

export function HomeScreen() {
  const service = usePanelService();
  const hasCompletedSetup = useData(({settings}) => settings.hasCompletedSetup);
  const isFirstLaunch = !hasCompletedSetup && service.status === 'off';
  // The ad scrolls with the content wherever it would push the main button out of view.
  const isAdPinned = useIsTallWindow() && !isFirstLaunch;
  const hasColumns = useFitsTwoColumns() && !isFirstLaunch;
  const adSlot = <AdSlot ads={HOUSE_ADS} />;

  return (
    <TabScreen title="Sidelight" actions={<SettingsButton />} footer={isAdPinned && adSlot}>
      <DamagedDataNotice />
      <View style={[styles.sections, hasColumns && styles.columns]}>
        <View style={[styles.sections, hasColumns && styles.statusColumn]}>
          {isFirstLaunch ? <FirstLaunchCard service={service} /> : <StatusCard service={service} />}
          {service.status === 'stopped' && <GuideLink />}
        </View>
        <View style={[styles.sections, hasColumns && styles.linkColumn]}>
          <RowGroup title={hasColumns ? undefined : 'Make it yours'}>
            <ThemeRow />
            <LayoutRow />
            <HandleRow />
          </RowGroup>
          <RowGroup>
            <SetupCheckRow />
            <ProRow />
          </RowGroup>
        </View>
      </View>
      {!isAdPinned && adSlot}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: SPACING.lg},
  columns: {flexDirection: 'row'},
  statusColumn: {flex: 5},
  linkColumn: {flex: 4},
});
