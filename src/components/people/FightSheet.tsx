import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { textRefusal } from '../../rules/text';
import { logMoment } from '../../store/logging';
import { useSetting } from '../../store/selectors';
import { space } from '../../theme/scale';
import { Button } from '../Button';
import { Problem } from '../form/Problem';
import { confirmDiscard } from '../layers/confirm';
import { useLayer } from '../layers/LayerHost';
import { openLayer } from '../layers/layers';
import { Sheet } from '../layers/Sheet';
import { useSave } from '../useSave';
import { CausePicker } from './CausePicker';
import { fightChoices, UNSAFE_LABEL } from './fightChoices';
import { logUnsafe, showLogged } from './logging';
import { NoteField } from './NoteField';

const FightSheet = ({ personId }: { personId: string }): ReactElement => {
  const { close } = useLayer();
  const { save, problem } = useSave();
  const defaultCost = useSetting('defaultFightCost');
  const [causeTag, setCauseTag] = useState('');
  const [note, setNote] = useState('');
  const [writingNote, setWritingNote] = useState(false);
  const details = { causeTag, note };
  const tooLong =
    (textRefusal('note', note) ?? textRefusal('causeTag', causeTag)) !== null;

  return (
    <Sheet
      title="What happened?"
      followEnd={writingNote}
      onCloseAttempt={
        note + causeTag === '' ? undefined : () => confirmDiscard(close)
      }
    >
      <CausePicker value={causeTag} onChange={setCauseTag} />
      <NoteField
        value={note}
        onChangeText={setNote}
        onFocus={() => setWritingNote(true)}
        onBlur={() => setWritingNote(false)}
      />
      <Problem message={problem} />
      <View style={styles.choices}>
        {fightChoices(defaultCost).map(({ cost, label }) => (
          <Button
            key={cost}
            label={label}
            look={cost === defaultCost ? 'main' : 'plain'}
            disabled={tooLong}
            onPress={() =>
              save(
                () => logMoment(personId, { kind: 'fight', cost }, details),
                (logged) => {
                  close();
                  showLogged(logged);
                }
              )
            }
          />
        ))}
        <Button
          label={UNSAFE_LABEL}
          icon="shield"
          look="outline"
          style={styles.apart}
          onPress={() => save(() => logUnsafe(personId, details, close))}
        />
      </View>
    </Sheet>
  );
};

export const openFightSheet = (personId: string): void =>
  openLayer(<FightSheet personId={personId} />);

const styles = StyleSheet.create({
  choices: { gap: space.s },
  apart: { marginTop: space.xs },
});
