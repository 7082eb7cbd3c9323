import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AfterFirstPaint } from '../components/AfterFirstPaint';
import { BackupSection } from '../components/settings/BackupSection';
import { LoggingSection } from '../components/settings/LoggingSection';
import { LookPickers } from '../components/settings/LookPickers';
import { OutsideSection } from '../components/settings/OutsideSection';
import { PaidTierSection } from '../components/settings/PaidTierSection';
import { SafetySection } from '../components/settings/SafetySection';
import { saveSetting } from '../components/settings/saveSetting';
import { tabContent, TabScreen, TabTitle } from '../components/TabScreen';

export const SettingsScreen = (): ReactElement => (
  <TabScreen>
    <ScrollView contentContainerStyle={tabContent}>
      <TabTitle>Settings</TabTitle>
      <LookPickers onChange={saveSetting} />
      <AfterFirstPaint>
        <LoggingSection />
        <SafetySection />
        <PaidTierSection />
        <OutsideSection />
        <BackupSection />
      </AfterFirstPaint>
    </ScrollView>
  </TabScreen>
);
