import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Column, Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { readMoves } from '../../../domain/frames/sheets/readMoves';
import { asksCharacter, type Source } from '../../../domain/frames/sheets/sources';
import { space } from '../../../styles/theme';
import { CharacterField } from '../../shared/CharacterField';
import { ColumnMatcher } from './ColumnMatcher';

interface Props {
  gameId: string;
  /** Sheets with the same header, which are matched once for all. */
  alike: readonly [Source, ...Source[]];
  onChange: (which: readonly Source[], change: (source: Source) => Partial<Source>) => void;
}

export function SourceCard({ gameId, alike, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const cast = new Set(alike.flatMap(({ moves }) => moves.map((move) => move.character)));
  cast.delete('');
  return (
    <Card>
      <Inline gap={space.gap}>
        <IconSquare name={alike.length > 1 ? 'documents-outline' : 'document-text-outline'} />
        <Column grow gap={2}>
          <Text role="heading" aria-level={2} variant="strong">
            {alike.length > 1 ? t('frameImport.files', { count: alike.length }) : alike[0].name}
          </Text>
          {cast.size > 0 && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {t('frameImport.cast', { count: cast.size, names: [...cast].join(', ') })}
            </Text>
          )}
        </Column>
      </Inline>
      {alike.filter(asksCharacter).map((source, at) => (
        <CharacterField
          key={at}
          gameId={gameId}
          label={t('frameImport.characterOf', { name: source.name })}
          value={source.character}
          onChange={(character) => onChange([source], () => ({ character }))}
        />
      ))}
      <Text variant="label" tone="muted">
        {t('frameImport.columns')}
      </Text>
      <ColumnMatcher
        source={alike[0]}
        onChange={(columns) =>
          onChange(alike, ({ sheet }) => ({ columns, ...readMoves(sheet, columns) }))
        }
      />
    </Card>
  );
}
