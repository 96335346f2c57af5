import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Group } from '../../components/Group';
import { Page } from '../../components/Page';
import { Row, type RowProps } from '../../components/Row';
import { UNREADABLE_BACKUP } from '../../domain/backup';
import { countOf } from '../../domain/format';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { saveToFolder, shareFile } from '../../services/backupFiles';
import { makeBackup, restoreBackup, undoRestore } from '../../store/backup';
import { useStored } from '../../store/stored';
import { attempt, messageFor, notify } from '../../store/ui';
import { useTheme } from '../../theme/ThemeProvider';

const NOT_EXPORTED = "The backup couldn't be written. Free some space and try again.";

/** Android's share sheet does not say whether anything was saved, so neither do we. */
const share = (): Promise<void> =>
  attempt(() => makeBackup().then(({ name, text }) => shareFile(name, text)), NOT_EXPORTED);

const save = (): Promise<void> =>
  attempt(async () => {
    const { name, text } = await makeBackup();
    if (await saveToFolder(name, text)) notify(`Saved as ${name}.`);
  }, NOT_EXPORTED);

const restored = (skipped: number): RowProps => ({
  icon: 'checkmark-circle-outline',
  title: 'Backup restored',
  detail:
    skipped > 0 ? `Skipped ${countOf(skipped, 'app')} that this phone doesn't have.` : undefined,
});

function refused(error: unknown): RowProps {
  const title = messageFor(error, UNREADABLE_BACKUP);
  const why = `It is damaged, over ${MAX_BACKUP_BYTES / 2 ** 20} MB, or from a newer version. `;
  const detail = `${title === UNREADABLE_BACKUP ? why : ''}Your setup has not changed.`;
  return { icon: 'alert-circle-outline', tone: 'danger', title, detail };
}

export function BackupScreen(): ReactElement {
  const theme = useTheme();
  const screen = useSafeAreaFrame();
  const canUndo = useStored((state) => state.snapshot !== null);
  const [isWorking, setIsWorking] = useState(false);
  const [outcome, setOutcome] = useState<RowProps>();

  async function restore(): Promise<void> {
    setOutcome(undefined);
    try {
      const skipped = await restoreBackup(screen, () => setIsWorking(true));
      if (skipped !== undefined) setOutcome(restored(skipped));
    } catch (error) {
      setOutcome(refused(error));
    }
    setIsWorking(false);
  }

  return (
    <Page title="Backup and restore">
      <Group
        title="Back up"
        note="One file holds your modes, folders, widgets, app choices, settings and wallpapers."
      >
        <Row testID="backup-export" icon="share-outline" title="Export and share" onPress={share} />
        <Row icon="save-outline" title="Save to a folder" onPress={save} />
      </Group>
      <Group title="Restore" note="It replaces your setup. Reflection's history stays as it is.">
        <Row
          testID="backup-import"
          icon="download-outline"
          title="Import a backup"
          trailing={isWorking && <ActivityIndicator color={theme.accent} />}
          disabled={isWorking}
          onPress={restore}
        />
        {outcome && <Row role="alert" aria-live="polite" {...outcome} />}
        {canUndo && (
          <Row
            icon="arrow-undo-outline"
            tone="accent"
            title="Undo restore"
            detail="Offered for 24 hours"
            onPress={() => {
              setOutcome(undefined);
              undoRestore();
            }}
          />
        )}
      </Group>
    </Page>
  );
}
