import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useList } from '../../../context/live';
import { useFormat } from '../../../context/useFormat';
import { usePaged } from '../../../context/usePaged';
import { useToday } from '../../../context/useToday';
import { lastDays, totalOn } from '../../../domain/drills';
import { percentOf } from '../../../domain/percent';
import type { Drill, DrillLog } from '../../../services/drills';
import { OriginLink } from '../../shared/OriginLink';
import { useEditing } from '../../shared/useEditing';
import { DetailScreen } from '../DetailScreen';
import { DrillSheet } from './DrillSheet';
import { LogSheet } from './LogSheet';
import { RepChart } from './RepChart';
import { RepPad } from './RepPad';

const CHART_DAYS = 14;

export function DrillScreen({ drill }: { drill: Drill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const days = lastDays(today, CHART_DAYS);
  const where = { drillId: drill.id };
  const recent = useList('drillLogs', { where, from: days[0], to: today }, { keepPrevious: true });
  const logs = usePaged(['drillLogs', drill.id], ['drillLogs'], (db, limit) =>
    db.list('drillLogs', { where, descending: true, limit }),
  );
  const sheet = useEditing(logs.items);

  const rateOf = ({ reps: attempts, successes }: DrillLog): string | undefined =>
    successes === null
      ? undefined
      : t('drills.successRate', { successes, attempts, percent: percentOf(successes, attempts) });

  return (
    <DetailScreen
      type="drills"
      id={drill.id}
      name={drill.name}
      editSheet={(onClose) => <DrillSheet gameId={drill.gameId} drill={drill} onClose={onClose} />}
    >
      {recent && (
        <CardList
          items={logs.items}
          onEndReached={logs.more}
          empty={<Text tone="muted">{t('drills.logEmpty')}</Text>}
          header={
            <>
              {!!drill.description && <Text selectable>{drill.description}</Text>}
              <OriginLink origin={drill.origin} />
              <RepPad drill={drill} today={totalOn(today, recent)} />
              <RepChart days={days.map((day) => totalOn(day, recent))} target={drill.targetReps} />
              <SectionHeader title={t('drills.log')}>
                <Button
                  compact
                  kind="plain"
                  icon="add"
                  label={t('drills.logReps')}
                  onPress={sheet.add}
                />
              </SectionHeader>
            </>
          }
          renderRow={(log) => (
            <Row
              title={t('drills.repCount', { count: log.reps })}
              subtitle={rateOf(log)}
              trailing={
                <Text variant="small" tone="muted">
                  {format.day(log.date)}
                </Text>
              }
              onPress={() => sheet.edit(log)}
            />
          )}
        />
      )}
      {sheet.open && <LogSheet drill={drill} log={sheet.item} onClose={sheet.close} />}
    </DetailScreen>
  );
}
