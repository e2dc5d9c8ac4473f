import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An underlined strip that switches between sibling screens. */
export function Tabs<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            style={[styles.tab, selected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              tone={selected ? 'cyan' : 'muted'}
              centered
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: theme.card,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: theme.primary },
}));
