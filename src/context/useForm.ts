import { useRef, useState } from 'react';
import type { Binding } from '../components/Field';
import { DOUBLE_TAP_MS } from '../config/timing';
import { InvalidFields } from '../domain/refusal';
import type { Transaction } from '../services/database/transaction';
import { useDraft } from './useDraft';
import { describeError, translate } from './toasts';

interface FormOptions<Values, Result> {
  /** Names what is being written, such as `tech:new:<gameId>` or `tech:<id>`. */
  draftKey: string;
  /** What untouched fields show. It may change: typed text stays on top of it. */
  initial: Values;
  /** Throws `InvalidFields`, as the store does, to put a message under the fields so named. */
  save: (tx: Transaction, values: Values) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

export interface FormState {
  submit: () => void;
  /** Why the last save failed, where no single field is at fault. */
  failure?: string;
  /** Whether the form opened on text left unsaved earlier. */
  restored: boolean;
  discard: () => void;
}

export interface Form<Values> extends FormState {
  values: Values;
  set: (changes: Partial<Values>) => void;
  field: <Name extends keyof Values & string>(name: Name) => Binding<Values[Name]>;
}

/**
 * The one form hook. The rules are the record declarations', so it has none of its own. What is
 * typed stays in a draft until the save commits, and a double tap saves once.
 */
export function useForm<Values extends object, Result>({
  draftKey,
  initial,
  save,
  onSaved,
}: FormOptions<Values, Result>): Form<Values> {
  const draft = useDraft<Values>(draftKey);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const restUntil = useRef(0);
  const values = { ...initial, ...draft.typed };

  const set = (changes: Partial<Values>): void => {
    if (restUntil.current !== Infinity) restUntil.current = 0;
    draft.change(changes);
    setErrors((shown) =>
      Object.fromEntries(Object.entries(shown).filter(([name]) => !(name in changes))),
    );
  };

  const submit = async (): Promise<void> => {
    if (performance.now() < restUntil.current) return;
    restUntil.current = Infinity;
    try {
      const result = await draft.commit((tx, typed) => save(tx, { ...initial, ...typed }));
      restUntil.current = performance.now() + DOUBLE_TAP_MS;
      setErrors({});
      onSaved?.(result);
    } catch (error) {
      restUntil.current = 0;
      setErrors(messagesOf(error));
    }
  };

  const unplaced = Object.entries(errors).filter(([name]) => !(name in values));
  return {
    values,
    set,
    submit,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      onSubmit: submit,
    }),
    failure: unplaced.map(([, message]) => message).join(' ') || undefined,
    restored: draft.restored,
    discard: () => {
      draft.discard();
      setErrors({});
    },
  };
}

function messagesOf(error: unknown): Record<string, string> {
  if (!(error instanceof InvalidFields)) return { '': describeError(error) };
  return Object.fromEntries(
    Object.entries(error.fields).map(([name, message]) => [name, translate(message)]),
  );
}
