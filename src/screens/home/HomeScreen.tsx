import {RowGroup} from '../../components/RowGroup';
import {useData} from '../../services/hooks';
import {AdSlot} from '../ads/AdSlot';
import {HOUSE_ADS} from '../ads/HouseBanner';
import {GuideLink} from '../guide/GuideLink';
import {TabScreen} from '../shared/TabScreen';
import {useIsTallWindow} from '../shared/useIsTallWindow';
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

export function HomeScreen() {
  const service = usePanelService();
  const hasCompletedSetup = useData(({settings}) => settings.hasCompletedSetup);
  const isFirstLaunch = !hasCompletedSetup && service.status === 'off';
  // The ad scrolls with the content wherever it would push the main button out of view.
  const isAdPinned = useIsTallWindow() && !isFirstLaunch;
  const adSlot = <AdSlot ads={HOUSE_ADS} />;

  return (
    <TabScreen title="Sidelight" actions={<SettingsButton />} footer={isAdPinned && adSlot}>
      <DamagedDataNotice />
      {isFirstLaunch ? <FirstLaunchCard service={service} /> : <StatusCard service={service} />}
      {service.status === 'stopped' && <GuideLink />}
      <RowGroup title="Make it yours">
        <ThemeRow />
        <LayoutRow />
        <HandleRow />
      </RowGroup>
      <RowGroup>
        <SetupCheckRow />
        <ProRow />
      </RowGroup>
      {!isAdPinned && adSlot}
    </TabScreen>
  );
}
