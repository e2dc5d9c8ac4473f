import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { later } from '../screens/later';
import type { RouteName } from '../screens/routes';

export const SCREENS: Record<RouteName, ComponentType> = {
  Home: HomeScreen,
  Brief: later('BriefScreen'),
  Search: later('SearchScreen'),
  Matchups: later('MatchupsScreen'),
  Notebooks: later('NotebooksScreen'),
  Tech: later('TechScreen'),
  Study: later('StudyScreen'),
  Replay: later('ReplayScreen'),
  Frames: later('FramesScreen'),
  FrameImport: later('FrameImportScreen'),
  Move: later('MoveScreen'),
  Focus: later('FocusScreen'),
  Training: later('TrainingScreen'),
  PlanRun: later('PlanRunScreen'),
  QuizRun: later('QuizRunScreen'),
  Review: later('ReviewScreen'),
  Progress: later('ProgressScreen'),
  Players: later('PlayersScreen'),
  Paywall: later('PaywallScreen'),
  Terms: later('TermsScreen'),
  Privacy: later('PrivacyScreen'),
  Deleted: later('DeletedScreen'),
  Games: later('GamesScreen'),
  Settings: later('SettingsScreen'),
};
