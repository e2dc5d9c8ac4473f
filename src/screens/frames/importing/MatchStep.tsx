import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { isStat } from '../../../domain/frames/sheets/readMoves';
import {
  groupByHeader,
  obstacleTo,
  toggleLines,
  type Source,
} from '../../../domain/frames/sheets/sources';
import { skippedRows } from '../../../services/frames/importReport';
import type { Game } from '../../../services/games';
import { SkippedRows } from '../SkippedRows';
import { useTableLayout } from '../table/columnStyles';
import { PreviewHead, PreviewLine } from './PreviewLine';
import { SourceCard } from './SourceCard';
import { StepBar } from './StepBar';
import type { Importer } from './useImport';

/** The preview: match the columns, say whose moves they are, and untick what is not a move. */
export function MatchStep({ game, importer }: { game: Game; importer: Importer }): ReactElement {
  const { t } = useTranslation();
  const layout = useTableLayout();
  const { sources, revise } = importer;
  const rows = sources.flatMap((source, at) =>
    source.moves.map((move) => ({
      id: `${at}:${move.line}`,
      source,
      move,
      owner: move.character || source.character,
    })),
  );
  const ticked = rows.filter(({ source, move }) => !source.unticked.has(move.line));
  const stats = ticked.filter(({ move }) => isStat(move.fields));
  const skipped = skippedRows(sources);
  const obstacle = obstacleTo(sources);

  const change = (which: readonly Source[], changes: (source: Source) => Partial<Source>): void =>
    revise(
      sources.map((source) =>
        which.includes(source) ? { ...source, ...changes(source) } : source,
      ),
    );
  const toggle = (which: typeof rows): void =>
    change(sources, (source) =>
      toggleLines(
        source,
        which.filter((row) => row.source === source).map(({ move }) => move.line),
      ),
    );

  const header = (
    <>
      {importer.unread.map((message, at) => (
        <Banner key={at} tone="bad" message={message} />
      ))}
      {groupByHeader(sources).map((alike, at) => (
        <SourceCard key={at} gameId={game.id} alike={alike} onChange={change} />
      ))}
      {skipped.length > 0 && <SkippedRows rows={skipped} />}
      {stats[0] && (
        <Banner
          tone="orange"
          message={t('frameImport.stats', {
            count: stats.length,
            example: stats[0].move.fields.name || stats[0].move.fields.input,
          })}
        >
          <Button
            compact
            kind="plain"
            label={t('frameImport.untick')}
            onPress={() => toggle(stats)}
          />
        </Banner>
      )}
      <SectionHeader title={t('frameImport.rows')}>
        <Text variant="small" tone="muted">
          {t('frameImport.ticked', { ticked: ticked.length, total: rows.length })}
        </Text>
      </SectionHeader>
      <PreviewHead layout={layout} />
    </>
  );

  return (
    <>
      <CardList
        items={rows}
        header={header}
        initialNumToRender={6}
        renderRow={(row, at) => (
          <PreviewLine
            move={row.move}
            heading={row.owner === rows[at - 1]?.owner ? undefined : row.owner}
            safeLimit={game.safeLimit}
            layout={layout}
            ticked={!row.source.unticked.has(row.move.line)}
            onToggle={() => toggle([row])}
          />
        )}
      />
      <StepBar
        busy={importer.busy}
        obstacle={obstacle ? t(`frameImport.${obstacle}`) : importer.failure}
        back={{ label: t('frameImport.startOver'), onPress: () => revise([]) }}
        next={{
          label: t('frameImport.confirm', { count: ticked.length }),
          disabled: !!obstacle || ticked.length === 0,
          onPress: importer.proceed,
        }}
      />
    </>
  );
}
