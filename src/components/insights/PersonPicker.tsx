import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isCurrent } from '../../rules/freeLimit';
import { selectPerson } from '../../store/selectors';
import { useStore } from '../../store/state';
import { useContentWidth } from '../../theme/layout';
import { GUTTER, space } from '../../theme/scale';
import { Chip } from '../form/Chip';

interface PersonPickerProps {
  personIds: string[];
  selectedId: string;
  onSelect: (personId: string) => void;
}

export const PersonPicker = ({
  personIds,
  selectedId,
  onSelect,
}: PersonPickerProps): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.bleed}
  >
    <View role="radiogroup" aria-label="Person" style={styles.chips}>
      {personIds.map((id) => (
        <PersonChip
          key={id}
          personId={id}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  </ScrollView>
);

interface PersonChipProps {
  personId: string;
  selected: boolean;
  onPress: () => void;
}

const PersonChip = ({ personId, ...chip }: PersonChipProps): ReactElement => {
  const maxWidth = useContentWidth();
  // Only the label is followed, so logging redraws nothing here.
  const label = useStore((state) => {
    const person = selectPerson(state, personId);
    if (!person) return '';
    return isCurrent(person) ? person.name : `${person.name} (archived)`;
  });
  return <Chip label={label} style={{ maxWidth }} {...chip} />;
};

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: GUTTER,
  },
});
