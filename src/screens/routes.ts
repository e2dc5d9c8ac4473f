import type { IconName } from '../components/Icon';

type None = Record<string, never>;

/** Every screen and its parameters. Those not in the screen's path go in its query string. */
export type Routes = {
  Home: None;
  Search: { q?: string };
  Brief: { profileId?: string; characterId?: string };
  Matchups: { id?: string; noteId?: string };
  Notebooks: { id?: string; pageId?: string };
  Tech: { id?: string };
  Study: None;
  /** `t` is the second to open at. */
  Replay: { id: string; t?: string };
  Frames: { id?: string };
  FrameImport: { characterId?: string };
  Move: { id: string };
  Focus: None;
  Training: { part?: 'drills' | 'plans' | 'quizzes'; id?: string; cardId?: string };
  PlanRun: { id: string };
  QuizRun: { id: string };
  Review: None;
  Progress: None;
  Players: { id?: string };
  Games: None;
  Settings: None;
  Deleted: None;
  Paywall: None;
  Terms: None;
  Privacy: None;
};

export type RouteName = keyof Routes;

/** The five tabs and their sections. A section is a screen that the sidebar lists. */
export const TABS = {
  HomeTab: { icon: 'home', sections: ['Home'] },
  NotesTab: { icon: 'book', sections: ['Matchups', 'Notebooks', 'Tech'] },
  StudyTab: { icon: 'play-circle', sections: ['Study', 'Frames'] },
  TrainTab: { icon: 'barbell', sections: ['Focus', 'Training'] },
  MeTab: { icon: 'person-circle', sections: ['Progress', 'Players', 'Games', 'Settings'] },
} as const satisfies Record<string, { icon: IconName; sections: readonly RouteName[] }>;

export type TabName = keyof typeof TABS;
export type Section = (typeof TABS)[TabName]['sections'][number];

export const TAB_NAMES = Object.keys(TABS) as TabName[];

/** Each screen's web address, and the section it belongs to. */
export const ROUTES: Record<RouteName, { path: string; section: Section }> = {
  Home: { path: '', section: 'Home' },
  Search: { path: 'search', section: 'Home' },
  Brief: { path: 'brief', section: 'Home' },
  Matchups: { path: 'matchups/:id?', section: 'Matchups' },
  Notebooks: { path: 'notebooks/:id?/:pageId?', section: 'Notebooks' },
  Tech: { path: 'tech/:id?', section: 'Tech' },
  Study: { path: 'study', section: 'Study' },
  Replay: { path: 'study/:id', section: 'Study' },
  Frames: { path: 'frames/:id?', section: 'Frames' },
  FrameImport: { path: 'import', section: 'Frames' },
  Move: { path: 'moves/:id', section: 'Frames' },
  Focus: { path: 'focus', section: 'Focus' },
  Training: { path: 'training/:part?/:id?', section: 'Training' },
  PlanRun: { path: 'run/plan/:id', section: 'Training' },
  QuizRun: { path: 'run/quiz/:id', section: 'Training' },
  Review: { path: 'review', section: 'Training' },
  Progress: { path: 'progress', section: 'Progress' },
  Players: { path: 'players/:id?', section: 'Players' },
  Games: { path: 'games', section: 'Games' },
  Settings: { path: 'settings', section: 'Settings' },
  Deleted: { path: 'deleted', section: 'Settings' },
  Paywall: { path: 'pro', section: 'Settings' },
  Terms: { path: 'terms', section: 'Settings' },
  Privacy: { path: 'privacy', section: 'Settings' },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export const sectionsOf = (tab: TabName): readonly Section[] => TABS[tab].sections;

export function tabOf(name: RouteName): TabName {
  return TAB_NAMES.find((tab) => sectionsOf(tab).includes(ROUTES[name].section)) ?? 'HomeTab';
}

/** Whether a route is a section's own front screen, rather than something opened from one. */
export function isFront(name: RouteName, params: object = {}): boolean {
  return ROUTES[name].section === name && !('id' in params && params.id);
}
