import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import { frameText } from '../../domain/frames/move';
import { isMove, labelOf, type Answer } from '../../services/punishStars';
import { space } from '../../styles/theme';
import type { Starring } from './useStarring';

interface Props extends Starring {
  answer: Answer;
  tooSlow: boolean;
}

/** A move or a tech that answers a blocked move. The whole row gives and takes its star. */
export function AnswerRow({ answer, tooSlow, starred, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const move = isMove(answer) ? answer : null;
  const onHit = move && frameText(move, 'onHit');
  const reward = [
    move?.damage && t('punishes.damage', { damage: move.damage }),
    onHit && t('punishes.onHit', { frames: onHit }),
  ].filter(Boolean);
  const details = isMove(answer) ? reward.join(' · ') : answer.inputs;
  return (
    <RowButton role="checkbox" aria-checked={starred} onPress={onToggle}>
      <Column grow gap={2}>
        <View style={styles.title}>
          <Text variant={move ? 'mono' : 'strong'}>{labelOf(answer)}</Text>
          {!!move?.name && <Text variant="small">{move.name}</Text>}
        </View>
        {!!details && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {details}
          </Text>
        )}
        {tooSlow && (
          <Text variant="caption" tone="bad">
            {t('punishes.tooSlow')}
          </Text>
        )}
      </Column>
      {move && move.startup !== null && (
        <Badge
          label={t('punishes.startup', { frames: move.startup })}
          tone={tooSlow ? 'bad' : 'cyan'}
        />
      )}
      <Icon name={starred ? 'star' : 'star-outline'} tone={starred ? 'orange' : 'muted'} />
    </RowButton>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
