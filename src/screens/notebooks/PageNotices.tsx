import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PAGE_LIMIT } from '../../domain/records/notes';
import type { PageText } from './usePageText';

/** Why a page's text is not what is stored, and what to do about it. */
export function PageNotices({ page }: { page: PageText }): ReactElement {
  const { t } = useTranslation();
  const answer = (label: string, onPress: () => void): ReactElement => (
    <Button compact kind="plain" label={label} onPress={onPress} />
  );
  return (
    <>
      {page.tooLong && (
        <Banner tone="bad" message={t('notebooks.tooLong', { limit: PAGE_LIMIT })}>
          {answer(t('notebooks.split'), page.saveAcrossPages)}
        </Banner>
      )}
      {!!page.failure && (
        <Banner tone="bad" message={page.failure}>
          {!page.tooLong && answer(t('common.tryAgain'), page.save)}
        </Banner>
      )}
      {page.replaced && (
        <Banner tone="orange" icon="sync" message={t('notebooks.replaced')}>
          {answer(t('notebooks.showOther'), page.showStored)}
          {answer(t('notebooks.keepBoth'), () => page.change(page.text))}
        </Banner>
      )}
    </>
  );
}
