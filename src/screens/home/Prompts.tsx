import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useInk } from '../../components/wallpaper/inkContext';
import { detoxStatus, MODE_NAMES } from '../../domain/modes';
import type { HomeModel } from '../../hooks/useHomeModel';
import { useNow } from '../../hooks/useNow';
import { becomeHomeApp } from '../../store/access';
import { undoRestore } from '../../store/backup';
import { endDetox } from '../../store/modes';
import { useUi } from '../../store/ui';
import { useLiveId, useRunAction } from './controls';
import { Prompt } from './Prompt';

function DetoxBanner({ detox }: { detox: NonNullable<HomeModel['detox']> }): ReactElement {
  return (
    <Prompt
      testID={useLiveId('detox-banner')}
      title="Detox is on"
      detail={detoxStatus(detox, useNow())}
      action="End detox"
      onPress={endDetox}
    />
  );
}

function UndoPrompt(): ReactElement {
  const { accentOnCard } = useInk();
  return (
    <Prompt
      title="Backup restored"
      detail="You can go back for 24 hours."
      action="Undo restore"
      onPress={undoRestore}
    >
      <Button
        title="Keep"
        colors={{ text: accentOnCard }}
        onPress={() => useUi.setState({ isUndoDismissed: true })}
      />
    </Prompt>
  );
}

/** The cards between the clock and the apps. */
export function Prompts({ model }: { model: HomeModel }): ReactElement {
  const { modeId, detox, entries, isDefaultHome, canUndoRestore } = model;
  const run = useRunAction();
  return (
    <>
      {detox && <DetoxBanner detox={detox} />}
      {detox?.hasEssentials === false && (
        <Prompt
          title="No essential apps yet"
          detail="Until you choose some, only the dialer and the phone's settings open."
          action="Choose essentials"
          onPress={() => run('addApps')}
        />
      )}
      {!isDefaultHome && (
        <Prompt
          title="This isn't your home screen"
          detail="The Home button opens another launcher."
          action="Set as default"
          onPress={becomeHomeApp}
        />
      )}
      {canUndoRestore && <UndoPrompt />}
      {entries.length === 0 && (
        <Prompt
          title={`${MODE_NAMES[modeId]} is empty`}
          detail="Choose what belongs here."
          action="Add apps"
          onPress={() => run('addApps')}
        />
      )}
    </>
  );
}
