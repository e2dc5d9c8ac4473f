import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Key } from '../../domain/notation/keypad';
import { radius } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { SignView } from './SignView';

const SIGN_SIZE = 28;

/** A key that types, or the one that changes which buttons the keypad has. */
export type PadKey = Key | { kind: 'otherButtons' };

function Face({ of: key }: { of: PadKey }): ReactElement {
  const { t } = useTranslation();
  switch (key.kind) {
    case 'direction':
      return <SignView sign={{ ...key, held: false }} size={SIGN_SIZE} />;
    case 'button':
      return <SignView sign={{ kind: 'button', label: key.text, held: false }} size={SIGN_SIZE} />;
    case 'erase':
      return <Icon name="backspace-outline" />;
    case 'otherButtons':
      return <Icon name="swap-horizontal" />;
    case 'hold':
      return <Text variant="caption">{t('keypad.hold')}</Text>;
    default:
      return <Text variant="monoSmall">{key.text.trim()}</Text>;
  }
}

interface Props {
  of: PadKey;
  disabled: boolean;
  onPress: () => void;
}

export function KeyCap({ of: key, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = (): string => {
    if (key.kind === 'direction') return t(`keypad.directions.${key.direction}`);
    if (!('text' in key)) return t(`keypad.${key.kind}`);
    return key.kind === 'button' ? t('keypad.button', { name: key.text }) : key.text.trim();
  };
  return (
    <Touchable aria-label={nameOf()} style={useStyles().cap} {...rest}>
      <Face of={key} />
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  cap: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.sm,
    backgroundColor: theme.tint.muted,
  },
}));
