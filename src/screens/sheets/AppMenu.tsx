import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Heading } from '../../components/Heading';
import { Row } from '../../components/Row';
import { saveFolder } from '../../domain/folders';
import { addApp, appsOf, removeApp, removeEverywhere } from '../../domain/items';
import { MODE_NAMES } from '../../domain/modes';
import { changePrefs, prefsOf } from '../../domain/prefs';
import { MODE_IDS } from '../../domain/schema';
import { nameOf } from '../../domain/search';
import type { StoredState } from '../../domain/types';
import { findApp } from '../../store/apps';
import { changeAppPrefs, changeSetup } from '../../store/setup';
import { useStored } from '../../store/stored';
import { closing, notify, openSheet } from '../../store/ui';

interface Props {
  appId: string;
}

/** The state when the sheet opened, so that its rows do not change as it slides away. */
const useStateAtOpening = (): StoredState => useState(useStored.getState)[0];

const modesWith = (state: StoredState, appId: string): string[] =>
  MODE_IDS.filter((modeId) => appsOf(state, modeId).includes(appId)).map((id) => MODE_NAMES[id]);

export function AppMenu({ appId }: Props): ReactElement {
  const navigation = useNavigation();
  const state = useStateAtOpening();
  const { modeId } = state.active;
  const name = nameOf(findApp(appId));
  const { hidden, distracting, dailyLimitMin } = prefsOf(state.appPrefs, appId);
  const asksAboutModes = !hidden && modesWith(state, appId).length > 0;

  return (
    <>
      <Heading title={name} />
      <Group>
        {appsOf(state, modeId).includes(appId) ? (
          <Row
            testID="action:remove"
            icon="remove-circle-outline"
            title={`Remove from ${MODE_NAMES[modeId]}`}
            onPress={closing(() => changeSetup((setup) => removeApp(setup, modeId, appId)))}
          />
        ) : (
          <Row
            testID="action:add"
            icon="add-circle-outline"
            title="Add to this mode"
            onPress={closing(
              () =>
                changeSetup((setup) => addApp(setup, modeId, appId)) &&
                notify(`Added to ${MODE_NAMES[modeId]}.`),
            )}
          />
        )}
        <Row
          testID="action:folder"
          icon="folder-outline"
          title="Add to folder"
          onPress={
            state.folders.some((folder) => folder.modeId === modeId)
              ? () => openSheet({ kind: 'chooseFolder', appId })
              : closing(() => navigation.navigate('FolderEditor', { modeId, appId }))
          }
        />
        <Row
          testID="action:timer"
          icon="timer-outline"
          title="Set timer"
          value={dailyLimitMin === null ? undefined : `${dailyLimitMin} min a day`}
          onPress={closing(() => navigation.navigate('TimerEditor', { appId }))}
        />
        <Row
          testID="action:distracting"
          icon="pause-circle-outline"
          title={distracting ? 'Unmark as distracting' : 'Mark as distracting'}
          detail={distracting ? undefined : 'Adds a pause before it opens'}
          onPress={closing(() => changeAppPrefs(appId, { distracting: !distracting }))}
        />
        <Row
          testID="action:hide"
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          title={hidden ? 'Unhide' : 'Hide'}
          onPress={
            asksAboutModes
              ? () => openSheet({ kind: 'hide', appId })
              : closing(() => changeAppPrefs(appId, { hidden: !hidden }))
          }
        />
      </Group>
    </>
  );
}

export function HideQuestion({ appId }: Props): ReactElement {
  const modes = modesWith(useStateAtOpening(), appId).join(', ');
  const hideEverywhere = (): boolean =>
    changeSetup((setup) => ({
      ...removeEverywhere(setup, (id) => id === appId),
      appPrefs: changePrefs(setup.appPrefs, appId, { hidden: true }),
    }));
  return (
    <>
      <Heading title={`Hide ${nameOf(findApp(appId))}`}>
        {`It leaves the app list and search. Should it stay on Home in ${modes}?`}
      </Heading>
      <Button title="Remove from modes" onPress={closing(hideEverywhere)} />
      <Button
        kind="tinted"
        title="Keep in modes"
        onPress={closing(() => changeAppPrefs(appId, { hidden: true }))}
      />
    </>
  );
}

export function FolderChoice({ appId }: Props): ReactElement {
  const navigation = useNavigation();
  const { folders, active } = useStateAtOpening();
  const { modeId } = active;
  return (
    <>
      <Heading title="Add to folder" />
      <Group>
        {folders
          .filter((folder) => folder.modeId === modeId)
          .map((folder) => {
            const packageNames = [...new Set([...folder.packageNames, appId])];
            const add = (): boolean =>
              changeSetup((setup) => saveFolder(setup, { ...folder, packageNames }));
            return (
              <Row
                key={folder.id}
                icon="folder-outline"
                title={folder.name}
                onPress={closing(add)}
              />
            );
          })}
        <Row
          icon="add"
          tone="accent"
          title="New folder"
          onPress={closing(() => navigation.navigate('FolderEditor', { modeId, appId }))}
        />
      </Group>
    </>
  );
}
