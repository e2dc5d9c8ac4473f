import type { ReactElement } from 'react';
import type { Mention } from '../../services/mentions';
import { HitRow } from '../shared/HitRow';
import { FoldedRows } from './FoldedRows';

export function MentionRows({ mentions }: { mentions: readonly Mention[] }): ReactElement {
  return (
    <FoldedRows items={mentions} first={8} renderRow={(hit) => <HitRow key={hit.id} hit={hit} />} />
  );
}
