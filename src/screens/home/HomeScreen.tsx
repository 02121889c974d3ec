import {RowGroup} from '../../components/RowGroup';
import {useData} from '../../services/hooks';
import {GuideLink} from '../guide/GuideLink';
import {TabScreen} from '../shared/TabScreen';
import {DamagedDataNotice} from './DamagedDataNotice';
import {FirstLaunchCard} from './FirstLaunchCard';
import {LayoutRow} from './LayoutRow';
import {SetupCheckRow} from './SetupCheckRow';
import {StatusCard} from './StatusCard';
import {ThemeRow} from './ThemeRow';
import {usePanelService} from './usePanelService';

export function HomeScreen() {
  const service = usePanelService();
  const hasCompletedSetup = useData(({settings}) => settings.hasCompletedSetup);
  const isFirstLaunch = !hasCompletedSetup && service.status === 'off';

  return (
    <TabScreen title="Sidelight">
      <DamagedDataNotice />
      {isFirstLaunch ? <FirstLaunchCard service={service} /> : <StatusCard service={service} />}
      {service.status === 'stopped' && <GuideLink />}
      <RowGroup title="Make it yours">
        <ThemeRow />
        <LayoutRow />
      </RowGroup>
      <RowGroup>
        <SetupCheckRow />
      </RowGroup>
    </TabScreen>
  );
}
