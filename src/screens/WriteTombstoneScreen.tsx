import { useState, type ReactElement } from 'react';
import { Card } from '../components/Card';
import { FormScreen } from '../components/form/FormScreen';
import { PickerRow } from '../components/form/PickerRow';
import { TextField } from '../components/form/TextField';
import { useLeaveGuard } from '../components/form/useLeaveGuard';
import { Group } from '../components/Group';
import { livesOf } from '../components/people/logging';
import { ReadFailure } from '../components/ReadFailure';
import { RowLabel } from '../components/Row';
import { showToast, undoAction } from '../components/toast';
import { EpitaphField } from '../components/tombstone/EpitaphField';
import { LargeTombstone } from '../components/tombstone/LargeTombstone';
import { useSave } from '../components/useSave';
import type { ScreenProps } from '../navigation/routes';
import {
  carveTombstone,
  endDateRefusal,
  inscriptionRefusal,
  latestEndDate,
  PLAIN_EPITAPH,
  type Inscription,
} from '../rules/tombstone';
import {
  archivePerson,
  readToll,
  undoArchive,
  type Archived,
} from '../store/archive';
import { useAllows, usePerson, useToday } from '../store/selectors';
import { useHistoryQuery } from '../store/useHistoryQuery';

export const WriteTombstoneScreen = ({
  route,
  navigation,
}: ScreenProps<'WriteTombstone'>): ReactElement | null => {
  const { personId } = route.params;
  const person = usePerson(personId);
  const today = useToday();
  const graves = useAllows('graves');
  const toll = useHistoryQuery(readToll, personId);
  const [changes, setChanges] = useState<Partial<Inscription>>({});
  const [submitted, setSubmitted] = useState(false);
  const { save, problem } = useSave();
  const leave = useLeaveGuard(
    Object.values(changes).some((value) => value !== '')
  );
  if (!person) return null;

  const latest = latestEndDate(person, today);
  const inscription = {
    endDate: latest,
    cause: toll.value?.topCause ?? '',
    epitaph: graves ? '' : PLAIN_EPITAPH,
    ...changes,
  };
  const change = (fields: Partial<Inscription>): void =>
    setChanges({ ...changes, ...fields });
  const dateProblem = endDateRefusal(person, inscription.endDate, today);
  const refused = inscriptionRefusal(person, inscription, today) !== null;
  const preview = {
    ...inscription,
    epitaph: inscription.epitaph || '…',
    ...(dateProblem !== null && { endDate: latest }),
  };

  const showArchived = (archived: Archived): void => {
    leave(() => navigation.popTo('Tabs', { screen: 'Archive' }));
    showToast({
      message: 'Moved to the archive',
      actions: [undoAction(() => undoArchive(archived), livesOf)],
    });
  };
  const submit = (): void => {
    setSubmitted(true);
    if (!refused)
      save(() => archivePerson(personId, inscription), showArchived);
  };

  return (
    <FormScreen
      title={graves ? 'Write tombstone' : 'Move to archive'}
      onSave={submit}
      saveDisabled={
        toll.value === undefined || (refused && inscription.epitaph !== '')
      }
      problem={problem}
    >
      {toll.failed ? (
        <ReadFailure onRetry={toll.retry} />
      ) : (
        <LargeTombstone
          name={person.name}
          tombstone={carveTombstone(
            person,
            preview,
            toll.value?.livesLost ?? 0,
            person.updatedAt
          )}
        />
      )}
      <Card>
        <RowLabel icon="edit" label="Epitaph" />
        <EpitaphField
          submitted={submitted}
          value={inscription.epitaph}
          onChangeText={(epitaph) => change({ epitaph })}
        />
      </Card>
      <Card>
        <RowLabel icon="fight" label="Cause" />
        <TextField
          field="cause"
          label="Cause"
          placeholder="Optional"
          value={inscription.cause}
          onChangeText={(cause) => change({ cause })}
        />
      </Card>
      <Group>
        <PickerRow
          label="Ended on"
          mode="date"
          value={inscription.endDate}
          earliest={person.startDate}
          latest={latest}
          problem={dateProblem}
          onChange={(endDate) => change({ endDate })}
        />
      </Group>
    </FormScreen>
  );
};
