import { useEffect, type ReactElement } from 'react';
import { dayOf } from '../../rules/dates';
import { formatDate } from '../../rules/wording';
import { removeBackupCopies } from '../../store/backupCopies';
import { useSetting } from '../../store/selectors';
import { EraseSheet } from '../backup/EraseSheet';
import { ExportSheet } from '../backup/ExportSheet';
import { ImportRow } from '../backup/ImportRow';
import { Group } from '../Group';
import { openLayer } from '../layers/layers';
import { ActionRow } from '../Row';

export const BackupSection = (): ReactElement => {
  const lastExportAt = useSetting('lastExportAt');

  // The app may have been closed in the middle of an export.
  useEffect(() => void removeBackupCopies(), []);

  return (
    <Group
      title="Your data"
      footnote="Everything stays on this phone and out of its cloud backup, so an export is the only backup."
    >
      <ActionRow
        icon="export"
        label="Export backup"
        caption={
          lastExportAt === null
            ? 'No backup yet'
            : `Last backup ${formatDate(dayOf(lastExportAt))}`
        }
        onPress={() => openLayer(<ExportSheet />)}
      />
      <ImportRow />
      <ActionRow
        icon="trash"
        label="Erase all data"
        tone="loss"
        onPress={() => openLayer(<EraseSheet />)}
      />
    </Group>
  );
};
