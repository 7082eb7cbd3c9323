import type { ReactElement } from 'react';
import type { PersonForm } from '../../store/people';
import { Group } from '../Group';
import { SwitchRow } from '../Row';

interface OutsideFieldsProps {
  /** Undefined for a person who is being added. */
  personId: string | undefined;
  form: PersonForm;
  onChange: (change: Partial<PersonForm>) => void;
}

/** What of a person may show outside the app. */
export const OutsideFields = ({
  form,
  onChange,
}: OutsideFieldsProps): ReactElement => (
  <Group>
    <SwitchRow
      icon="widget"
      label="Pin to widget"
      caption="Shows lives, never a name"
      value={form.pinned}
      onChange={(pinned) => onChange({ pinned })}
    />
  </Group>
);
