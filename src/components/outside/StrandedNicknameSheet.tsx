import type { ReactElement } from 'react';
import type { KeptNickname } from '../../rules/nickname';
import { dismissStrandedNickname } from '../../store/nicknames';
import { Button } from '../Button';
import { Card } from '../Card';
import { SheetText } from '../layers/confirm';
import { useLayer } from '../layers/LayerHost';
import { Sheet } from '../layers/Sheet';
import { Text } from '../Text';

export const StrandedNicknameSheet = ({
  kept: { contactId, contactName, original },
}: {
  kept: KeptNickname;
}): ReactElement => {
  const { close } = useLayer();
  const dismiss = (): void => {
    void dismissStrandedNickname(contactId);
    close();
  };
  const remedy = original
    ? 'change the nickname back to:'
    : 'clear the nickname, which was empty.';
  return (
    <Sheet title="Couldn't put a nickname back" onCloseAttempt={dismiss}>
      <SheetText>
        {`${contactName || 'A contact'} may still show a count of lives. In your contacts, ${remedy}`}
      </SheetText>
      {original ? (
        <Card>
          <Text variant="strong" selectable>
            {original}
          </Text>
        </Card>
      ) : null}
      <Button label="Done" onPress={dismiss} />
    </Sheet>
  );
};
