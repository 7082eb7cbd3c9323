// A stand-in for the native half of react-native-android-widget, with one
// widget on the Home Screen. The library's own JavaScript runs for real:
//
//   jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () =>
//     require('…/androidWidgetHost'));

interface Part {
  text?: string;
  accessibilityLabel?: string;
  clickAction?: string;
  clickActionData?: object;
}

interface Tree {
  props: Part;
  children: Tree[];
}

const flatten = ({ props, children }: Tree): Part[] => [
  props,
  ...children.flatMap(flatten),
];

let drawn: Part[] = [];

export const AndroidWidget = {
  getWidgetInfo: async () => [{ widgetId: 1 }],
  drawWidgetById: ({ light }: { light: Tree }) => {
    drawn = flatten(light);
  },
};

export const drawnParts = (): Part[] => drawn;

export const drawnTexts = (): string[] =>
  drawn.flatMap(({ text }) => text ?? []);

export const drawnPart = (label: string): Part | undefined =>
  drawn.find(({ accessibilityLabel }) => accessibilityLabel === label);

/** What Android hands the headless task when that button is pressed. */
export const clickOn = (label: string) => ({
  widgetAction: 'WIDGET_CLICK',
  clickAction: drawnPart(label)!.clickAction,
  clickActionData: JSON.stringify(drawnPart(label)!.clickActionData),
});
