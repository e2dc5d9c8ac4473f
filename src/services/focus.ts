import type { Fields, NewFields, Saved } from '../domain/records';
import { InvalidFields, Refusal } from '../domain/refusal';
import type { Query } from './database/query';
import type { Reader } from './database/reader';
import type { Transaction } from './database/transaction';

export const FOCUS_SLOTS = 5;

export type FocusItem = Saved<'focusItems'>;

/** An item whose `refName` is current. `linked` says whether what it names can still be opened. */
export type NamedFocusItem = FocusItem & { linked: boolean };

type Subject = Pick<NewFields<'focusItems'>, 'refType' | 'refId' | 'text'>;

export async function listFocus(db: Reader, query: Query<'focusItems'>): Promise<NamedFocusItem[]> {
  const items = await db.list('focusItems', query);
  const targets = await db.entriesById(items.flatMap(({ refId }) => refId ?? []));
  return items.map((item) => {
    const target = targets.get(item.refId ?? '');
    const refName = String(target?.fields?.name ?? item.refName);
    return { ...item, refName, linked: target?.deleted === false };
  });
}

/** An item needs words of its own or a link, whose name it keeps a copy of. */
async function checkSubject(
  db: Reader,
  { refType, refId = null, text: typed }: Subject,
): Promise<Pick<Fields<'focusItems'>, keyof Subject | 'refName'>> {
  const text = typed?.trim() || null;
  if (refType === 'text') {
    if (!text) throw new InvalidFields({ text: { key: 'invalid.required' } });
    return { refType, refId: null, refName: '', text };
  }
  const target = await db.get(refType === 'tech' ? 'techs' : 'characters', refId ?? '');
  if (!target) throw new InvalidFields({ [refType]: { key: `focus.choose.${refType}` } });
  return { refType, refId, refName: target.name, text };
}

/** The active items, provided that there is room for one more. */
async function claimSlot(db: Reader, gameId: string): Promise<FocusItem[]> {
  const active = await db.list('focusItems', { where: { gameId, done: false } });
  if (active.length >= FOCUS_SLOTS) throw new Refusal('focus.full');
  return active;
}

/** Fills the next slot. Refuses a sixth item, and one that is already there. */
export async function addFocusItem(
  tx: Transaction,
  { gameId, origin, ...given }: Subject & Pick<NewFields<'focusItems'>, 'gameId' | 'origin'>,
): Promise<FocusItem> {
  const active = await claimSlot(tx, gameId);
  const subject = await checkSubject(tx, given);
  if (active.some(({ refId, text }) => refId === subject.refId && text === subject.text)) {
    throw new Refusal('focus.already');
  }
  const order = await tx.nextPosition('focusItems', { gameId });
  return tx.create('focusItems', { ...subject, gameId, origin, order });
}

export async function editFocusItem(
  tx: Transaction,
  id: string,
  subject: Subject,
): Promise<FocusItem> {
  return tx.update('focusItems', id, await checkSubject(tx, subject));
}

/** Marks an item done. It takes the last position, so done items are in the order finished. */
export async function finishFocusItem(tx: Transaction, { id, gameId }: FocusItem): Promise<void> {
  const order = await tx.nextPosition('focusItems', { gameId });
  await tx.update('focusItems', id, { done: true, order });
}

/** Makes a done item active again if a slot is free: at `order`, or else last. */
export async function reopenFocusItem(
  tx: Transaction,
  { id, gameId }: FocusItem,
  order?: number,
): Promise<void> {
  await claimSlot(tx, gameId);
  await tx.update('focusItems', id, {
    done: false,
    order: order ?? (await tx.nextPosition('focusItems', { gameId })),
  });
}
