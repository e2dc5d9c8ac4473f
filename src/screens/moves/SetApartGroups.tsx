import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/useFormat';
import type { Move } from '../../domain/frames/move';
import type { Punishes, SetApart } from '../../domain/punishes';
import { makeStyles } from '../../styles/useTheme';

interface Props {
  groups: Punishes<Move>['apart'];
  renderRow: (move: Move) => ReactElement;
}

/** The moves that are fast enough but not at hand, folded under the reason why. */
export function SetApartGroups({ groups, renderRow }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [opened, setOpened] = useState<SetApart | null>(null);
  if (groups.length === 0) return null;
  return (
    <>
      <Text role="heading" aria-level={3} variant="strong">
        {t('punishes.apartTitle')}
      </Text>
      <RowCard>
        {groups.flatMap(({ reason, moves }) => {
          const open = reason === opened;
          return [
            <RowButton
              key={reason}
              aria-expanded={open}
              style={open && styles.open}
              onPress={() => setOpened(open ? null : reason)}
            >
              <Text variant="label" style={styles.reason}>
                {t(`punishes.apart.${reason}`)}
              </Text>
              <Text variant="small" tone="muted">
                {format.number(moves.length)}
              </Text>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
            </RowButton>,
            ...(open ? moves.map(renderRow) : []),
          ];
        })}
      </RowCard>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  reason: { flexGrow: 1 },
  open: { backgroundColor: theme.tint.muted },
}));
