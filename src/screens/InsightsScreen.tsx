import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { tabContent, TabScreen, TabTitle } from '../components/TabScreen';

export const InsightsScreen = (): ReactElement => (
  <TabScreen>
    <ScrollView contentContainerStyle={tabContent}>
      <TabTitle>Insights</TabTitle>
    </ScrollView>
  </TabScreen>
);
