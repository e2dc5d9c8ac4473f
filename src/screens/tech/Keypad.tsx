import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Inline } from '../../components/Layout';
import { useWrite } from '../../context/actions';
import { useLocal } from '../../context/live';
import type { DrawnStyle } from '../../domain/notation/grammars';
import {
  DIGIT_BUTTONS,
  EXTRA_KEYS,
  NUMPAD_BUTTONS,
  usualButtons,
  type Key,
} from '../../domain/notation/keypad';
import type { Direction } from '../../domain/notation/signs';
import type { Game } from '../../services/games';
import { space } from '../../styles/theme';
import { KeyCap, type PadKey } from './KeyCap';

const stickRow = (...directions: Direction[]): Key[] =>
  directions.map((direction) => ({ kind: 'direction', direction }));
const STICK = [stickRow(7, 8, 9), stickRow(4, 5, 6), stickRow(1, 2, 3)];
const TOOLS: PadKey[] = [{ kind: 'mark', text: '+' }, { kind: 'erase' }];

interface Props {
  game: Game;
  notation: DrawnStyle;
  onPress: (key: Key) => void;
}

/** A stick on the left and the game's buttons on the right, for typing inputs with a thumb. */
export function Keypad({ game, notation, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const setting = `keypad:${game.id}`;
  const layout = useLocal<number>(setting) ?? usualButtons(game.name);
  const isNumpad = notation === 'numpad';
  const labels = (isNumpad && NUMPAD_BUTTONS[layout]?.labels) || DIGIT_BUTTONS;
  const buttons = labels.map((text): Key => ({ kind: 'button', text }));
  const half = Math.ceil(buttons.length / 2);

  const press = (key: PadKey): void => {
    if (key.kind !== 'otherButtons') return onPress(key);
    write((tx) => tx.setLocal(setting, (layout + 1) % NUMPAD_BUTTONS.length));
  };
  const row = (keys: readonly PadKey[], at?: number): ReactElement => (
    <Inline key={at} gap={space.xs} style={styles.row}>
      {keys.map((key, place) => (
        <KeyCap
          key={place}
          of={key}
          // NRS notation has no neutral.
          disabled={notation === 'nrs' && key.kind === 'direction' && key.direction === 5}
          onPress={() => press(key)}
        />
      ))}
    </Inline>
  );

  return (
    <Column role="group" aria-label={t('keypad.name')} gap={space.xs}>
      <Inline gap={space.xs} style={styles.row}>
        <Column grow gap={space.xs}>
          {STICK.map(row)}
        </Column>
        <Column grow gap={space.xs}>
          {row(buttons.slice(0, half))}
          {row(buttons.slice(half))}
          {row(isNumpad ? [{ kind: 'otherButtons' }, ...TOOLS] : TOOLS)}
        </Column>
      </Inline>
      {row(EXTRA_KEYS[notation])}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, alignItems: 'stretch' } });
