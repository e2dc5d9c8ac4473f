import type { ReactElement } from 'react';
import { Inline } from '../../components/Layout';
import type { TextVariant } from '../../components/Text';
import { space } from '../../styles/theme';
import { BigButton } from './BigButton';

interface Props {
  labels: [miss: string, hit: string];
  variant?: TextVariant;
  disabled?: boolean;
  onVerdict: (hit: boolean) => void;
}

/** A miss on the left and a hit on the right, wherever the player marks themselves. */
export function Verdicts({ labels: [miss, hit], onVerdict, ...both }: Props): ReactElement {
  return (
    <Inline gap={space.gap}>
      <BigButton {...both} tone="bad" icon="close" label={miss} onPress={() => onVerdict(false)} />
      <BigButton
        {...both}
        tone="good"
        icon="checkmark"
        label={hit}
        onPress={() => onVerdict(true)}
      />
    </Inline>
  );
}
