import {RowGroup} from '../../components/RowGroup';
import type {PermissionKey} from '../../domain/permission';
import {formatFixCount, type SetupCheck} from '../../domain/setupCheck';
import {Headline} from '../shared/Headline';
import {PermissionRow} from './PermissionRow';

const CONSEQUENCES: Partial<Record<PermissionKey, string>> = {
  overlay: "The panel can't appear over other apps yet.",
  batteryExemption: 'Your phone may stop the panel in the background.',
};

export function PermissionList({check: {needed, optional, missingKeys}}: {check: SetupCheck}) {
  const [firstMissingKey] = missingKeys;

  return (
    <>
      {firstMissingKey ? (
        <Headline
          title={formatFixCount(missingKeys.length)}
          message={CONSEQUENCES[firstMissingKey] ?? "Some of what you use won't work yet."}
        />
      ) : (
        <Headline title="All set" message="Everything you use is ready." />
      )}
      <RowGroup title="Needed for what you use">
        {needed.map(item => (
          <PermissionRow key={item.key} item={item} isEmphasized={item.key === firstMissingKey} />
        ))}
      </RowGroup>
      <RowGroup title="Only if you want the feature">
        {optional.map(item => (
          <PermissionRow key={item.key} item={item} />
        ))}
      </RowGroup>
    </>
  );
}
