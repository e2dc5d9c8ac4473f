import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../styles/theme';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface Props {
  title: string;
  actions: readonly Action[];
  onClose: () => void;
}

/** A list of actions. Choosing one closes it. */
export function MenuSheet({ title, actions, onClose }: Props): ReactElement {
  const choose = (action: Action): void => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map((action, at) => (
          <Row
            key={at}
            title={action.label}
            icon={action.icon}
            tone={action.tone}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
