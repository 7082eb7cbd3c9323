import type { ReactElement } from 'react';
import { dayOf } from '../../rules/dates';
import { FREE_PEOPLE_LIMIT } from '../../rules/freeLimit';
import { count, formatDate } from '../../rules/wording';
import { importBackup, type ImportPreview } from '../../store/importBackup';
import { selectTier } from '../../store/selectors';
import { useStore } from '../../store/state';
import { Button } from '../Button';
import { Problem } from '../form/Problem';
import { SheetText } from '../layers/confirm';
import { useLayer } from '../layers/LayerHost';
import { openLayer } from '../layers/layers';
import { Sheet } from '../layers/Sheet';
import { showToast } from '../toast';
import { useSave } from '../useSave';
import { ExportSheet } from './ExportSheet';
import { HoldingsCard } from './HoldingsCard';
import { Progress, stayOpen, useProgress } from './progress';

export const ImportSheet = ({
  backup,
  inFile,
  onPhone,
}: ImportPreview): ReactElement => {
  const { close } = useLayer();
  const { save, problem } = useSave();
  const { share, track } = useProgress();
  const isFree = useStore(selectTier) === 'free';
  const locked = isFree ? inFile.people - FREE_PEOPLE_LIMIT : 0;
  const busy = share !== null;

  const replace = (): void =>
    save(
      () => track((onProgress) => importBackup(backup, onProgress)),
      () => {
        close();
        showToast({ message: 'Backup imported' });
      }
    );

  return (
    <Sheet
      title="Import this backup?"
      onCloseAttempt={busy ? stayOpen : undefined}
    >
      <SheetText>
        It replaces everything on this phone, and cannot be undone.
      </SheetText>
      <HoldingsCard
        testID="in-the-file"
        title={`In the file, from ${formatDate(dayOf(backup.exportedAt))}`}
        holdings={inFile}
      />
      <HoldingsCard
        testID="on-this-phone"
        title="On this phone, to be replaced"
        holdings={onPhone}
      />
      {locked > 0 && (
        <SheetText>
          {`The free tier logs for ${FREE_PEOPLE_LIMIT} people, so ${count(locked, 'person', 'people')} will come in locked, with nothing lost.`}
        </SheetText>
      )}
      <Problem message={problem} />
      <Progress label="Importing" share={share} />
      <Button
        label="Replace my data"
        look="danger"
        busy={busy}
        onPress={replace}
      />
      {/* Last, so that a double tap on the export sheet never lands on Replace. */}
      {onPhone.people + onPhone.archived > 0 && (
        <Button
          label="Export my data first"
          look="outline"
          disabled={busy}
          onPress={() => openLayer(<ExportSheet />)}
        />
      )}
    </Sheet>
  );
};
