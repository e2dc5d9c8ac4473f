import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { Column, Inline } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../context/useFormat';
import type { HarmedPunish, Patch } from '../../../services/frames/patchDay';
import type { Game } from '../../../services/games';
import { FoldedRows } from '../../moves/FoldedRows';
import { MentionRows } from '../../moves/MentionRows';
import { ChangeLine } from './ChangeLine';
import { StepBar } from './StepBar';
import type { Importer } from './useImport';

function Totals({ patch }: { patch: Patch }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const totals = [
    ['changed', patch.changes.length, 'orange'],
    ['added', patch.added, 'cyan'],
    ['same', patch.same, 'muted'],
  ] as const;
  return (
    <Card>
      <Inline wrap>
        {totals.map(([name, total, tone]) => (
          <Column key={name} gap={0} style={styles.total}>
            <Text variant="display" tone={tone} centered>
              {number(total)}
            </Text>
            <Text variant="label" tone="muted" centered>
              {t(`patchDay.totals.${name}`)}
            </Text>
          </Column>
        ))}
      </Inline>
      <Text variant="small" tone="muted" centered>
        {t('patchDay.intro')}
      </Text>
      {patch.absent > 0 && (
        <Text variant="small" tone="muted" centered>
          {t('patchDay.absent', { count: patch.absent })}
        </Text>
      )}
    </Card>
  );
}

/** The starred punishes that the new frames rule out or, if not `broken`, only put in doubt. */
function Punishes({
  punishes,
  broken,
}: {
  punishes: readonly HarmedPunish[];
  broken: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { signed } = useFormat();
  const listed = punishes.filter(
    ({ harm }) => (harm === 'tooSlow' || harm === 'nowSafe') === broken,
  );
  if (listed.length === 0) return null;
  return (
    <>
      <SectionHeader title={t(broken ? 'patchDay.broken' : 'patchDay.check')} />
      <FoldedRows
        items={listed}
        first={8}
        renderRow={({ id, harm, startup, onBlock, ...names }) => (
          <Row
            key={id}
            icon={broken ? 'star-outline' : 'star-half'}
            tone={broken ? 'bad' : 'orange'}
            title={t('patchDay.punish', names)}
            subtitle={t(`patchDay.${harm}`, {
              startup: startup ?? 0,
              onBlock: signed(onBlock ?? 0),
            })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });

interface Props {
  game: Game;
  patch: Patch;
  importer: Importer;
}

/** Patch day: what newer data would change, before any of it is written. */
export function PatchStep({ game, patch, importer }: Props): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <Totals patch={patch} />
      <Punishes punishes={patch.punishes} broken />
      <Punishes punishes={patch.punishes} broken={false} />
      {patch.mentions.length > 0 && (
        <>
          <SectionHeader title={t('patchDay.mentions')} />
          <MentionRows mentions={patch.mentions} />
        </>
      )}
      <SectionHeader title={t('patchDay.moves')} />
    </>
  );
  return (
    <>
      <CardList
        tabIndex={0}
        items={patch.changes}
        header={header}
        renderRow={(change) => <ChangeLine change={change} safeLimit={game.safeLimit} />}
      />
      <StepBar
        busy={importer.busy}
        obstacle={importer.failure}
        back={{ label: t('patchDay.adjust'), onPress: () => importer.revise(importer.sources) }}
        next={{ label: t('patchDay.apply'), onPress: importer.proceed }}
      />
    </>
  );
}
