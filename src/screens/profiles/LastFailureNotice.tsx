import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {findSharedFix} from '../../domain/profiles/applyReport';
import {describeFailures, getReportTitle} from '../../domain/profiles/describeReport';
import {useData, useRuntime} from '../../services/hooks';
import {dismissLastFailure} from '../../services/profiles/applyProfile';
import {useSaveAction} from '../shared/useSaveAction';
import type {ProfileActions} from './useProfileActions';

export function LastFailureNotice({actions}: {actions: ProfileActions}) {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const [report, profiles] = useData(data => [data.automation.lastFailure, data.profiles] as const);
  if (!report) {
    return null;
  }
  const fix = findSharedFix(report);
  const title = getReportTitle(report, profiles);

  return (
    <Notice
      title={report.trigger === 'schedule' ? `${title} on schedule` : title}
      message={describeFailures(report)}
    >
      {fix ? (
        <Button title="Fix" isCompact onPress={() => actions.runFix(fix)} />
      ) : (
        <Button title="Details" isCompact onPress={() => actions.showReport(report)} />
      )}
      <Button
        title="Dismiss"
        variant="text"
        isCompact
        onPress={() => runSave(() => dismissLastFailure(runtime))}
      />
    </Notice>
  );
}
