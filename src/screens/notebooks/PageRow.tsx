import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../context/useFormat';
import type { PageOutline } from '../../services/notebooks';
import { radius, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';

interface Props {
  page: PageOutline;
  number: number;
  selected: boolean;
  onPress: () => void;
}

export function PageRow({ page, number, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable aria-current={selected ? 'page' : undefined} style={styles.row} onPress={onPress}>
      <Text variant="mono" tone="cyan" centered style={[styles.leaf, selected && styles.selected]}>
        {format.number(number)}
      </Text>
      <Column grow gap={2}>
        <Text variant="strong" tone={page.title ? undefined : 'muted'} numberOfLines={2}>
          {page.title ?? t('notebooks.untitled')}
        </Text>
        {!!page.preview && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {page.preview}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
    paddingRight: 0,
    outlineOffset: -2,
  },
  leaf: {
    flexShrink: 0,
    minWidth: 36,
    paddingVertical: space.gap,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: space.xs,
    borderTopRightRadius: radius.md,
    backgroundColor: theme.tint.cyan,
  },
  selected: { color: theme.onFill, backgroundColor: theme.accent },
}));
