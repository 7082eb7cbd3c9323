import type { ReactElement } from 'react';
import { FREE_PEOPLE_LIMIT } from '../../rules/freeLimit';
import { SheetText } from '../layers/confirm';
import { openLayer } from '../layers/layers';
import { Sheet } from '../layers/Sheet';

const UpsellSheet = (): ReactElement => (
  <Sheet title="Lives Pro">
    <SheetText>{`The free tier holds ${FREE_PEOPLE_LIMIT} people at a time. People in the archive do not count.`}</SheetText>
  </Sheet>
);

export const openUpsell = (): void => openLayer(<UpsellSheet />);
