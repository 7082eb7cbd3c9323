import type { ReactElement } from 'react';
import type { Holdings } from '../../rules/backup';
import { Card } from '../Card';
import { Figures } from '../Figures';
import { Section } from '../Group';

interface HoldingsCardProps {
  title: string;
  holdings: Holdings;
  testID: string;
}

export const HoldingsCard = ({
  title,
  holdings: { people, archived, moments },
  testID,
}: HoldingsCardProps): ReactElement => (
  <Section title={title}>
    <Card testID={testID}>
      <Figures
        variant="figure"
        figures={[
          { value: people, caption: people === 1 ? 'person' : 'people' },
          { value: archived, caption: 'archived' },
          { value: moments, caption: moments === 1 ? 'moment' : 'moments' },
        ]}
      />
    </Card>
  </Section>
);
