import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Binding } from '../../components/Field';
import { Column } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { pressKey } from '../../domain/notation/keypad';
import type { Game } from '../../services/games';
import { space } from '../../styles/theme';
import { useTextEdits } from '../shared/useTextEdits';
import { InputsPreview } from './InputsPreview';
import { Keypad } from './Keypad';

/** Inputs typed by hand or on the keypad, and drawn as they are typed. */
export function InputsField({ game, ...binding }: Binding<string> & { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { apply, inputProps } = useTextEdits(binding.value, binding.onChange);
  const { notation } = game;
  return (
    <Column gap={space.sm}>
      <TextField mono label={t('tech.inputs')} {...inputProps} {...binding} />
      {notation !== 'plain' && (
        <>
          <InputsPreview inputs={binding.value} notation={notation} />
          <Keypad
            game={game}
            notation={notation}
            onPress={(key) => {
              Keyboard.dismiss();
              apply(({ before, inside, after }) => ({
                before: inside && key.kind === 'erase' ? before : pressKey(before, key, notation),
                inside: '',
                after,
              }));
            }}
          />
        </>
      )}
    </Column>
  );
}
