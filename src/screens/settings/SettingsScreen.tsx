import {Deferred} from '../../components/Deferred';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {useDevice} from '../../device/DeviceContext';
import {GuideRow} from '../guide/GuideRow';
import {ProRow} from '../home/ProRow';
import {SetupCheckRow} from '../home/SetupCheckRow';
import type {ScreenProps} from '../routes';
import {StackScreen} from '../shared/StackScreen';
import {AppearanceGroup} from './AppearanceGroup';
import {BackupGroup} from './backup/BackupGroup';
import {HomeWidgetsGroup} from './widgets/HomeWidgetsGroup';
import {QuickSettingsRow} from './widgets/QuickSettingsRow';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {appVersion} = useDevice().info;

  return (
    <StackScreen title="Settings">
      <RowGroup>
        <ProRow />
      </RowGroup>
      <AppearanceGroup />
      <HomeWidgetsGroup />
      <RowGroup>
        <QuickSettingsRow />
      </RowGroup>
      <Deferred>
        <BackupGroup />
        <RowGroup title="Help">
          <SetupCheckRow />
          <GuideRow />
        </RowGroup>
        <RowGroup title="About">
          <Row
            icon="lock"
            title="Privacy"
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="file-text"
            title="Open-source licenses"
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
          <Row icon="info" title="Version" value={appVersion} />
        </RowGroup>
      </Deferred>
    </StackScreen>
  );
}
