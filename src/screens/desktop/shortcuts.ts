import type { MessageKey } from '../../locales/keys';
import type { Section } from '../routes';

/** The letter that follows G to reach each section. */
export const GO_KEYS: readonly (readonly [string, Section])[] = [
  ['h', 'Home'],
  ['m', 'Matchups'],
  ['b', 'Notebooks'],
  ['c', 'Tech'],
  ['q', 'Study'],
  ['d', 'Frames'],
  ['f', 'Focus'],
  ['t', 'Training'],
  ['p', 'Progress'],
  ['r', 'Players'],
  ['s', 'Settings'],
];

interface KeyGroup {
  title: MessageKey;
  rows: readonly (readonly [meaning: MessageKey, ...keys: string[]])[];
}

/** What the help sheet lists. */
export const KEY_GROUPS: readonly KeyGroup[] = [
  {
    title: 'desktop.anywhere',
    rows: [
      ['sections.Search', 'Ctrl/⌘ K'],
      ['common.save', 'Ctrl/⌘ ↵'],
      ['common.close', 'Esc'],
      ['desktop.shortcuts', '?'],
    ],
  },
  {
    title: 'replay.keys.title',
    rows: [
      ['replay.keys.play', 'Space'],
      ['replay.keys.skip', '←', '→'],
      ['replay.keys.frame', ',', '.'],
      ['replay.keys.speed', '<', '>'],
      ['replay.keys.loop', 'L'],
      ['replay.keys.note', 'N'],
      ['replay.keys.tag', '1–9'],
      ['replay.keys.minimize', 'M'],
    ],
  },
  {
    title: 'plans.title',
    rows: [
      ['planRun.pause', 'Space'],
      ['planRun.previous', '←'],
      ['planRun.skip', '→'],
      ['planRun.addRep', '↑'],
    ],
  },
  {
    title: 'quizzes.title',
    rows: [
      ['quizzes.reveal', 'Space'],
      ['quizzes.wrong', '←'],
      ['quizzes.right', '→'],
    ],
  },
  {
    title: 'desktop.goTo',
    rows: GO_KEYS.map(([letter, section]) => [`sections.${section}`, 'G', letter.toUpperCase()]),
  },
];
