import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { go } from '../navigate';

interface Props {
  id: string;
  name: string;
  moveCount: number;
  isMain: boolean;
  selected: boolean;
}

export const CharacterRow = memo(function CharacterRow({
  id,
  name,
  moveCount,
  isMain,
  selected,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      title={name}
      subtitle={t('frames.moves', { count: moveCount })}
      trailing={isMain && <Badge tone="orange" label={t('frames.main')} />}
      selected={selected}
      onPress={() => go('Frames', { id })}
    />
  );
});
