import type { ReactElement } from 'react';
import { navigator } from '../../navigation/routes';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SampleLives } from '../lives/SampleLives';

export const TooFewMoments = ({
  message,
}: {
  message: string;
}): ReactElement => (
  <EmptyState
    picture={<SampleLives lives={1.5} />}
    title="Log a few moments to see insights"
    message={message}
  >
    <Button
      label="Go to People"
      look="plain"
      onPress={() => navigator.navigate('Tabs', { screen: 'People' })}
    />
  </EmptyState>
);
