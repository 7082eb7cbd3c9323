import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { nativeModule } from '../sharedCopy/nativeModule';
import { widgetFace } from './faces';
import { createWidgetHandler } from './handler';
import type { Redraw, RegisterWidget } from './types';

const WIDGET_NAME = 'LivesWidget';

export const redraw: Redraw = (snapshot) =>
  requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: () => widgetFace(snapshot),
  });

export const registerWidget: RegisterWidget = (currentSnapshot) => {
  // A build without the shared copy has no widget either.
  if (!nativeModule) return;
  registerWidgetTaskHandler(createWidgetHandler(currentSnapshot));
};
