import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDelete } from '../../context/actions';
import type { FormState } from '../../context/useForm';
import type { RecordType } from '../../domain/records';

/** What every form says above its fields: a restored draft, and why a save failed. */
export function FormNotices({ form }: { form: FormState }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {form.restored && (
        <Banner message={t('common.draftRestored')} icon="create-outline">
          <Button compact kind="plain" label={t('common.discard')} onPress={form.discard} />
        </Banner>
      )}
      {!!form.failure && <Banner tone="bad" message={form.failure} />}
    </>
  );
}

interface Props {
  title: string;
  form: FormState;
  onClose: () => void;
  saveLabel?: string;
  /** The record being edited. Once it has an id, the sheet offers Delete. */
  deletes?: [RecordType, string | undefined];
  onDeleted?: () => void;
  children: ReactNode;
}

/** A form in a sheet. Closing it keeps what was typed as a draft. */
export function FormSheet({
  title,
  form,
  onClose,
  saveLabel,
  deletes,
  onDeleted,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useDelete();
  const [type, id] = deletes ?? [];
  const footer = (
    <>
      {type && !!id && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => {
            onClose();
            remove(type, id, onDeleted);
          }}
        />
      )}
      <Button grow label={saveLabel ?? t('common.save')} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <FormNotices form={form} />
      {children}
    </Sheet>
  );
}
