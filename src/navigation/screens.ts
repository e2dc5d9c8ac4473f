import type { ComponentType } from 'react';
import { lazyPart } from '../components/lazyPart';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { RouteName } from '../screens/routes';

/** Home comes with the app. On the web every other area is a download of its own. */
export const SCREENS: Record<RouteName, ComponentType> = {
  Home: HomeScreen,
  Brief: lazyPart(async () => (await import('../screens/players')).BriefScreen),
  Search: lazyPart(async () => (await import('../screens/search')).SearchScreen),
  Matchups: lazyPart(async () => (await import('../screens/matchups')).MatchupsScreen),
  Notebooks: lazyPart(async () => (await import('../screens/notebooks')).NotebooksScreen),
  Tech: lazyPart(async () => (await import('../screens/tech')).TechScreen),
  Study: lazyPart(async () => (await import('../screens/study')).StudyScreen),
  Replay: lazyPart(async () => (await import('../screens/study')).ReplayScreen),
  Frames: lazyPart(async () => (await import('../screens/frames')).FramesScreen),
  FrameImport: lazyPart(async () => (await import('../screens/frames')).FrameImportScreen),
  Move: lazyPart(async () => (await import('../screens/moves')).MoveScreen),
  Focus: lazyPart(async () => (await import('../screens/focus')).FocusScreen),
  Training: lazyPart(async () => (await import('../screens/training')).TrainingScreen),
  PlanRun: lazyPart(async () => (await import('../screens/training')).PlanRunScreen),
  QuizRun: lazyPart(async () => (await import('../screens/training')).QuizRunScreen),
  Review: lazyPart(async () => (await import('../screens/training')).ReviewScreen),
  Progress: lazyPart(async () => (await import('../screens/progress')).ProgressScreen),
  Players: lazyPart(async () => (await import('../screens/players')).PlayersScreen),
  Paywall: lazyPart(async () => (await import('../screens/pro')).PaywallScreen),
  Terms: lazyPart(async () => (await import('../screens/pro')).TermsScreen),
  Privacy: lazyPart(async () => (await import('../screens/pro')).PrivacyScreen),
  Deleted: lazyPart(async () => (await import('../screens/data')).DeletedScreen),
  Games: lazyPart(async () => (await import('../screens/settings')).GamesScreen),
  Settings: lazyPart(async () => (await import('../screens/settings')).SettingsScreen),
};
