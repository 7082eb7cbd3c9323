import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type {
  FlexWidgetStyle,
  HexColor,
  TextWidgetStyle,
} from 'react-native-android-widget';
import type { SharedPerson, Snapshot, Tap } from '../../rules/sharedCopy';
import { onyx } from '../../theme/onyx';
import type { Palette } from '../../theme/theme';

// Other apps can read the widget's picture, so no face holds a name.

interface LogButton extends Pick<Tap, 'kind' | 'delta'> {
  title: string;
  label: string;
}

const colors = onyx.stage.colors as Record<keyof Palette, HexColor>;
const { radius } = onyx.stage;

const FIGHT: LogButton = {
  kind: 'fight',
  delta: -0.5,
  title: '−½',
  label: 'Log a fight, half a life',
};
const GOOD_DAY: LogButton = {
  kind: 'goodDay',
  delta: 1,
  title: '+1',
  label: 'Log a good day',
};

const messageFace = (title: string, hint: string): JSX.Element => (
  <FlexWidget
    style={styles.stage}
    clickAction="OPEN_APP"
    accessibilityLabel={`${title}. ${hint}`}
  >
    <TextWidget text={title} style={styles.title} />
    <TextWidget text={hint} style={styles.caption} />
  </FlexWidget>
);

const logButton = (
  { kind, delta, title, label }: LogButton,
  personId: string,
  epoch: string
): JSX.Element => (
  <FlexWidget
    style={styles.button}
    clickAction="LOG"
    clickActionData={{ epoch, personId, kind, delta }}
    accessibilityLabel={label}
  >
    <TextWidget text={title} style={styles.title} maxLines={1} />
  </FlexWidget>
);

const disabledButton = ({ title }: LogButton): JSX.Element => (
  <FlexWidget style={styles.button}>
    <TextWidget text={title} style={styles.disabledTitle} maxLines={1} />
  </FlexWidget>
);

const livesFace = (
  { id, lives, maxLives }: SharedPerson,
  epoch: string
): JSX.Element => (
  <FlexWidget
    style={styles.stage}
    accessibilityLabel={`${lives} of ${maxLives} lives`}
  >
    <FlexWidget
      style={styles.count}
      clickAction="OPEN_APP"
      accessibilityLabel="Open Lives"
    >
      {/* The picture can't scroll, and the figure is large already. */}
      <TextWidget
        text={String(lives)}
        style={styles.figure}
        allowFontScaling={false}
      />
      <TextWidget text={`of ${maxLives} lives`} style={styles.caption} />
    </FlexWidget>
    <FlexWidget style={styles.buttons}>
      {logButton(FIGHT, id, epoch)}
      {lives < maxLives
        ? logButton(GOOD_DAY, id, epoch)
        : disabledButton(GOOD_DAY)}
    </FlexWidget>
  </FlexWidget>
);

export const failureFace = (title: string): JSX.Element =>
  messageFace(title, 'Open Lives to continue');

export const widgetFace = (snapshot: Snapshot | null): JSX.Element => {
  const person = snapshot?.people.find(
    ({ id }) => id === snapshot.pinnedPersonId
  );
  if (!snapshot || !person) {
    return messageFace('Lives', 'Pin someone in the app');
  }
  if (person.lives === 0) {
    return messageFace('Game over', 'Open Lives to decide');
  }
  if (person.locked) return messageFace('Locked', 'Open Lives to continue');
  return livesFace(person, snapshot.epoch);
};

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const title = { fontSize: 17, fontWeight: '600', textAlign: 'center' } as const;

const styles = {
  stage: {
    ...centred,
    width: 'match_parent',
    height: 'match_parent',
    padding: 8,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
  count: { ...centred, flex: 1, width: 'match_parent' },
  figure: { fontSize: 32, fontWeight: 'bold', color: colors.text },
  caption: { fontSize: 13, textAlign: 'center', color: colors.secondText },
  title: { ...title, color: colors.text },
  disabledTitle: { ...title, color: colors.outline },
  buttons: { flexDirection: 'row', width: 'match_parent', flexGap: 8 },
  button: {
    ...centred,
    flex: 1,
    width: 0,
    height: 48,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
} satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
