import type { ReactElement } from 'react';
import { Group } from '../components/Group';
import { Header } from '../components/Header';
import { openLayer } from '../components/layers/layers';
import { WalletActions } from '../components/paid/WalletActions';
import { confirmDeletePerson } from '../components/people/confirmDeletePerson';
import { RoundButton } from '../components/RoundButton';
import { ActionRow } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { confirmRestore } from '../components/tombstone/confirmRestore';
import { EpitaphSheet } from '../components/tombstone/EpitaphSheet';
import { LargeTombstone } from '../components/tombstone/LargeTombstone';
import type { ScreenProps } from '../navigation/routes';
import { useAllows, usePerson, useTombstone } from '../store/selectors';

export const TombstoneDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'TombstoneDetail'>): ReactElement | null => {
  const { personId } = route.params;
  const person = usePerson(personId);
  const tombstone = useTombstone(personId);
  const graves = useAllows('graves');
  if (!person || !tombstone) return null;

  return (
    <Screen>
      <Header
        left={
          <RoundButton
            icon="back"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        }
      >
        {graves ? 'Tombstone' : 'Archived'}
      </Header>
      <ScrollBody>
        <LargeTombstone name={person.name} tombstone={tombstone} />
        <Group>
          <ActionRow
            icon="edit"
            label="Edit epitaph"
            onPress={() => openLayer(<EpitaphSheet tombstone={tombstone} />)}
          />
          <ActionRow
            icon="timeline"
            label="Timeline"
            onPress={() => navigation.navigate('PersonDetail', { personId })}
          />
        </Group>
        <WalletActions personId={personId} />
        <Group>
          <ActionRow
            icon="restore"
            label="Restore"
            onPress={() =>
              confirmRestore(person, tombstone, () =>
                navigation.popTo('Tabs', { screen: 'People' })
              )
            }
          />
          <ActionRow
            icon="trash"
            label="Delete forever"
            tone="loss"
            onPress={() =>
              confirmDeletePerson(person, 'Delete forever', () =>
                navigation.popToTop()
              )
            }
          />
        </Group>
      </ScrollBody>
    </Screen>
  );
};
