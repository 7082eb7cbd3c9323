import { useState, type ReactElement } from 'react';
import { textRefusal } from '../../rules/text';
import type { Tombstone } from '../../rules/types';
import { editEpitaph } from '../../store/archive';
import { Button } from '../Button';
import { Problem } from '../form/Problem';
import { confirmDiscard } from '../layers/confirm';
import { useLayer } from '../layers/LayerHost';
import { Sheet } from '../layers/Sheet';
import { useSave } from '../useSave';
import { EpitaphField } from './EpitaphField';

export const EpitaphSheet = ({
  tombstone,
}: {
  tombstone: Tombstone;
}): ReactElement => {
  const { close } = useLayer();
  const { save, problem } = useSave();
  const [epitaph, setEpitaph] = useState(tombstone.epitaph);
  return (
    <Sheet
      title="Edit epitaph"
      followEnd
      onCloseAttempt={
        epitaph === tombstone.epitaph ? undefined : () => confirmDiscard(close)
      }
    >
      <EpitaphField
        value={epitaph}
        onChangeText={setEpitaph}
        submitted
        autoFocus
      />
      <Problem message={problem} />
      <Button
        label="Save"
        disabled={textRefusal('epitaph', epitaph) !== null}
        onPress={() =>
          save(() => editEpitaph(tombstone.personId, epitaph), close)
        }
      />
    </Sheet>
  );
};
