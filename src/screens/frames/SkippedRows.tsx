import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { SkippedRow } from '../../services/frames/importReport';
import { FoldedRows } from '../moves/FoldedRows';

/** Counts the rows that an import skips, and lists them with line and reason on request. */
export function SkippedRows({
  rows,
  children,
}: {
  rows: readonly SkippedRow[];
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('frameImport.skipped', { count: rows.length });
  return (
    <>
      <Banner tone="orange" icon="alert-circle" message={title}>
        <Button
          compact
          kind="plain"
          label={t('frameImport.showSkipped')}
          onPress={() => setOpen(true)}
        />
        {children}
      </Banner>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <FoldedRows
            items={[...rows.entries()]}
            first={30}
            renderRow={([at, { file, line, reason, excerpt }]) => (
              <Row
                key={at}
                overline={t('frameImport.line', { file, line })}
                title={t(`frameImport.reasons.${reason}`)}
                subtitle={excerpt}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
