import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Inline } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { showError } from '../../../context/toasts';
import { SHORT_HEADER } from '../../../domain/frames/sheets/headings';
import { pickFiles } from '../../../platform/files';
import { space } from '../../../styles/theme';
import { useIsWide } from '../../../styles/useTheme';
import { ImportProgress } from './ImportProgress';
import type { Importer } from './useImport';

export function ChooseStep({ importer }: { importer: Importer }): ReactElement {
  const { t } = useTranslation();
  const takesDrops = useIsWide() && Platform.OS === 'web';
  const { busy, pasted } = importer;
  return (
    <Page>
      {[...importer.unread, importer.failure].map(
        (message, at) => !!message && <Banner key={at} tone="bad" message={message} />,
      )}
      <Card>
        <Inline gap={space.gap}>
          <IconSquare name="document-text-outline" />
          <Text>{t('frameImport.intro')}</Text>
        </Inline>
        {busy ? (
          <ImportProgress />
        ) : (
          <Button
            icon="folder-open-outline"
            label={t('frameImport.choose')}
            onPress={() => void pickFiles({ multiple: true }).then(importer.read, showError)}
          />
        )}
        {takesDrops && (
          <Text variant="small" tone="muted" centered>
            {t('frameImport.dropHint')}
          </Text>
        )}
      </Card>
      <Card>
        <TextField
          mono
          multiline
          label={t('frameImport.paste')}
          value={pasted}
          style={styles.cells}
          onChange={importer.setPasted}
          onSubmit={importer.readPasted}
        />
        <Button
          kind="secondary"
          label={t('frameImport.readPasted')}
          disabled={busy || pasted === ''}
          onPress={importer.readPasted}
        />
      </Card>
      <Text variant="small" tone="muted">
        {t('frameImport.headerHint', { header: SHORT_HEADER.join() })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ cells: { fontSize: 14, maxHeight: 220 } });
