import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Deferred} from '../../../components/Deferred';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {useSnackbar} from '../../../components/useSnackbar';
import {findBuiltInProfile, findNameError, type Profile} from '../../../domain/profile';
import {listSchedulePermissions} from '../../../domain/profiles/listSchedulePermissions';
import {useData, useRuntime} from '../../../services/hooks';
import {deleteProfile, saveProfile} from '../../../services/profiles/editProfiles';
import {SPACING} from '../../../theme/dimensions';
import type {ScreenProps} from '../../routes';
import {StackScreen} from '../../shared/StackScreen';
import {useDiscardGuard} from '../../shared/useDiscardGuard';
import {useIsTypingInSmallWindow} from '../../shared/useIsTypingInSmallWindow';
import {useSaveAction} from '../../shared/useSaveAction';
import {useRequestPermissions} from '../useRequestPermissions';
import {NameAndIconFields} from './NameAndIconFields';
import {ScheduleList} from './ScheduleList';
import {SettingFields} from './SettingFields';
import {useProfileDraft} from './useProfileDraft';

export function ProfileEditorScreen({route, navigation}: ScreenProps<'ProfileEditor'>) {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const showSnackbar = useSnackbar();
  const requestPermissions = useRequestPermissions();
  const isTypingInSmallWindow = useIsTypingInSmallWindow();
  // A footer would leave too little height for the name field and its error.
  const isSaveInAppBar = useIsShortWindow() || isTypingInSmallWindow;
  const {savedProfile, profile, schedules, hasChanges, changeProfile, setSchedules} =
    useProfileDraft(route.params.profileId);
  const {discardDialog, leaveScreen} = useDiscardGuard(hasChanges);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const nameError = useData(({profiles}) => findNameError(profile, profiles));
  const defaults = findBuiltInProfile(profile.id);

  function save() {
    if (nameError !== null) {
      setWasSubmitted(true);
      // The field can be scrolled out of view.
      showSnackbar({text: `Not saved. ${nameError}`});
      return;
    }
    const keysBefore = listSchedulePermissions(runtime.dataStore.getState());
    if (!hasChanges || runSave(() => saveProfile(runtime, profile, schedules))) {
      leaveScreen();
      // Nobody is there to ask when a schedule fires.
      const keys = listSchedulePermissions(runtime.dataStore.getState());
      requestPermissions(keys.filter(key => !keysBefore.includes(key)));
    }
  }

  function deleteSavedProfile(saved: Profile) {
    runSave(() => {
      const undo = deleteProfile(runtime, saved);
      leaveScreen();
      showSnackbar({
        text: `${saved.name} deleted`,
        action: {title: 'Undo', onPress: () => runSave(undo)},
      });
    });
  }

  return (
    <StackScreen
      title={savedProfile?.name ?? 'New profile'}
      actions={
        isSaveInAppBar && (
          <Button
            title="Save"
            variant="filled"
            isCompact
            onPress={save}
            style={styles.appBarButton}
          />
        )
      }
      footer={
        !isSaveInAppBar && (
          <ButtonRow>
            <Button title="Cancel" onPress={navigation.goBack} />
            <Button title="Save" variant="filled" onPress={save} />
          </ButtonRow>
        )
      }
    >
      <NameAndIconFields
        profile={profile}
        error={wasSubmitted || profile.name !== '' ? nameError : null}
        onChange={changeProfile}
      />
      <ScheduleList
        profileId={profile.id}
        schedules={schedules}
        isAddingAtFirst={route.params.isAddingSchedule ?? false}
        onChange={setSchedules}
      />
      <SettingFields profile={profile} onChange={changeProfile} />
      {savedProfile && (
        <Deferred>
          <RowGroup>
            {defaults ? (
              <Row
                icon="refresh-ccw"
                title="Reset to default"
                subtitle="Keeps the schedules"
                isDisabled={isEqual(profile, defaults)}
                onPress={() => changeProfile(defaults)}
              />
            ) : (
              <Row
                icon="trash-2"
                title="Delete profile"
                subtitle="Deletes its schedules too"
                isDestructive
                onPress={() => deleteSavedProfile(savedProfile)}
              />
            )}
          </RowGroup>
        </Deferred>
      )}
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({appBarButton: {marginRight: SPACING.md}});
