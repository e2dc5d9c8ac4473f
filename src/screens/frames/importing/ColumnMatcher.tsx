import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Inline } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { samplesOf, withColumn, type Columns } from '../../../domain/frames/sheets/columns';
import type { Role } from '../../../domain/frames/sheets/headings';
import type { Source } from '../../../domain/frames/sheets/sources';
import { shorten } from '../../../domain/text';
import { radius, space } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';

const OFFERED: readonly Role[] = [
  'input',
  'name',
  'startup',
  'onBlock',
  'onHit',
  'hitLevel',
  'damage',
  'character',
  'notes',
  'myNotes',
];
const EXAMPLES = 3;
const EXAMPLE_LENGTH = 24;

const examplesOf = (values: readonly string[]): string =>
  [...new Set(values)]
    .slice(0, EXAMPLES)
    .map((value) => shorten(value, EXAMPLE_LENGTH).replaceAll('\n', ' '))
    .join(' · ');

interface Props {
  source: Source;
  onChange: (columns: Columns) => void;
}

/** Which of a sheet's columns fills each part of a move. */
export function ColumnMatcher({ source: { sheet, columns }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [asked, setAsked] = useState<Role>();
  const nameOf = (at: number | undefined): string =>
    at === undefined
      ? t('frameImport.notMatched')
      : sheet.header[at] || t('frameImport.column', { number: at + 1 });

  return (
    <Inline wrap style={styles.tiles}>
      {OFFERED.map((role) => {
        const label = t(`frames.columns.${role}`);
        const matched = columns[role] !== undefined;
        return (
          <Touchable
            key={role}
            aria-label={t('frameImport.match', { role: label, column: nameOf(columns[role]) })}
            style={[styles.tile, matched && styles.matched]}
            onPress={() => setAsked(role)}
          >
            <Column grow gap={0}>
              <Text variant="caption" tone={matched ? 'cyan' : 'muted'}>
                {label}
              </Text>
              <Text variant="label" tone={matched ? undefined : 'muted'} numberOfLines={2}>
                {nameOf(columns[role])}
              </Text>
            </Column>
            <Icon name="caret-down" size={12} tone="muted" />
          </Touchable>
        );
      })}
      {asked && (
        <Sheet
          title={t('frameImport.columnFor', { role: t(`frames.columns.${asked}`) })}
          onClose={() => setAsked(undefined)}
        >
          <View style={styles.options}>
            {[[], ...samplesOf(sheet)].map((values, position) => {
              const at = position === 0 ? undefined : position - 1;
              return (
                <Row
                  key={position}
                  title={nameOf(at)}
                  subtitle={examplesOf(values)}
                  selected={at === columns[asked]}
                  trailing={at === columns[asked] && <Icon name="checkmark" tone="cyan" />}
                  onPress={() => {
                    onChange(withColumn(columns, asked, at));
                    setAsked(undefined);
                  }}
                />
              );
            })}
          </View>
        </Sheet>
      )}
    </Inline>
  );
}

const useStyles = makeStyles((theme) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: 122,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: theme.page,
  },
  matched: { backgroundColor: theme.tint.cyan },
  options: { marginHorizontal: -space.md },
}));
