import type { ReactElement } from 'react';
import { ChipChoice, type Option } from '../../src/components/Chip';
import { Field } from '../../src/components/Field';
import { PUBLISHED_VERSIONS } from '../server/versions';
import { STORE_MODES, useFakeStore } from './fakeStore';

const VERSIONS = [
  { value: PUBLISHED_VERSIONS.latest, label: 'latest' },
  { value: PUBLISHED_VERSIONS.minimum, label: 'outdated' },
  { value: '0.9.0', label: 'unsupported' },
];

const named = <Value extends string>(values: readonly Value[]): Option<Value>[] =>
  values.map((value) => ({ value, label: value }));

export function BillingControls(): ReactElement {
  const store = useFakeStore();
  return (
    <>
      <Field label="Pretend store">
        <ChipChoice
          wrap
          options={named(STORE_MODES)}
          value={store.mode}
          onChange={(mode) => useFakeStore.setState({ mode })}
        />
      </Field>
      <Field label="Store account" hint="Each has one subscription, which one player can claim.">
        <ChipChoice
          wrap
          options={named(['A', 'B', 'C'])}
          value={store.storeAccount}
          onChange={(storeAccount) => useFakeStore.setState({ storeAccount })}
        />
      </Field>
      <Field label="App version" hint="The update prompt shows at the next launch.">
        <ChipChoice
          wrap
          options={VERSIONS}
          value={store.version}
          onChange={(version) => useFakeStore.setState({ version })}
        />
      </Field>
    </>
  );
}
