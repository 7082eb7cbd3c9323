import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/context';
import { centered, size, space } from '../../theme/scale';
import { Text } from '../Text';
import { Radio } from './Radio';

interface Segment<Value> {
  value: Value;
  text: string;
  /** What a screen reader says. */
  label: string;
  disabled?: boolean;
}

interface SegmentedProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const Segmented = <Value,>({
  label,
  segments,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => (
        <Radio
          key={segment.label}
          label={segment.label}
          selected={segment.value === value}
          disabled={segment.disabled}
          onPress={() => onChange(segment.value)}
          style={[styles.segment, segment.value === value && styles.selected]}
        >
          <Text
            variant="figure"
            tone={segment.value === value ? 'onMain' : 'text'}
            maxScale={1.5}
          >
            {segment.text}
          </Text>
        </Radio>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, dark }) => ({
  track: {
    flexDirection: 'row',
    padding: space.hair,
    borderRadius: radius.pill,
    backgroundColor: dark ? colors.inset : colors.ground,
  },
  segment: {
    ...centered,
    flexGrow: 1,
    minWidth: size.button,
    minHeight: size.target,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.main },
}));
