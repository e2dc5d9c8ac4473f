import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { NotationStyle } from '../../domain/records/games';
import type { Tech } from '../../services/techs';
import { makeStyles } from '../../styles/useTheme';
import { go } from '../navigate';
import { Byline } from '../shared/Byline';
import { Notation } from './Notation';

interface Props {
  tech: Tech;
  notation: NotationStyle;
  selected: boolean;
}

export function TechCard({ tech, notation, selected }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card
      aria-current={selected ? 'page' : undefined}
      style={selected && styles.selected}
      onPress={() => go('Tech', { id: tech.id })}
    >
      <Inline>
        <Text variant="strong" style={styles.name}>
          {tech.name}
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Inline>
      <Notation inputs={tech.inputs} notation={notation} size={24} />
      <Byline gameId={tech.gameId} characterId={tech.characterId} tags={tech.tags} />
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  name: { flexGrow: 1 },
  selected: { boxShadow: `0 0 0 2px ${theme.accent}` },
}));
