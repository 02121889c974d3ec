import {RowGroup} from '../../components/RowGroup';
import {PERMISSION_KEYS} from '../../domain/permission';
import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import {Headline} from '../shared/Headline';
import {StackScreen} from '../shared/StackScreen';
import {PrivacyRow} from './PrivacyRow';
import {PRIVACY_TOPICS} from './privacyTopics';

export function PrivacyScreen() {
  return (
    <StackScreen title="Privacy">
      <Headline title="It stays on your phone" message="Sidelight collects nothing about you." />
      <RowGroup>
        {PRIVACY_TOPICS.map(topic => (
          <PrivacyRow key={topic.title} {...topic} />
        ))}
      </RowGroup>
      <RowGroup
        title="What each permission is for"
        footnote="Sidelight asks when you first use the feature. Without asking, Android lets it read whether Wi-Fi and other connections are on, change the volume, vibrate, set alarms, start after a restart and run in the background. On older phones it can also switch Wi-Fi and Bluetooth."
      >
        {PERMISSION_KEYS.map(key => {
          const {icon, name, does} = PERMISSION_CATALOG[key];
          return <PrivacyRow key={key} icon={icon} title={name} text={`${does}.`} />;
        })}
      </RowGroup>
    </StackScreen>
  );
}
