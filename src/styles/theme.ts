/** A meaning, with a text colour and the tint it can sit on. */
export type Tone = 'cyan' | 'orange' | 'purple' | 'good' | 'bad' | 'muted';

export interface Theme {
  dark: boolean;
  page: string;
  card: string;
  text: string;
  /** Dividers and the edges of chips. */
  line: string;
  /** The edge of an input. */
  outline: string;
  /** The fill of the main action. */
  primary: string;
  /** The fill of what is selected. */
  accent: string;
  /** Labels on `primary` and `accent`. */
  onFill: string;
  header: string;
  onHeader: string;
  hover: string;
  scrim: string;
  video: string;
  onVideo: string;
  shadow: string;
  raisedShadow: string;
  ink: Record<Tone, string>;
  tint: Record<Tone, string>;
}

export const lightTheme: Theme = {
  dark: false,
  page: '#F0F4F8',
  card: '#FFFFFF',
  text: '#1F2937',
  line: '#E2E8F0',
  outline: '#7F8A9C',
  primary: '#00BCD4',
  accent: '#FF9800',
  onFill: '#0F172A',
  header: '#00BCD4',
  onHeader: '#0F172A',
  hover: 'rgba(15, 23, 42, 0.05)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  video: '#020617',
  onVideo: '#F3F4F6',
  shadow: '0 2px 4px rgba(15, 23, 42, 0.1)',
  raisedShadow: '0 4px 16px rgba(15, 23, 42, 0.22)',
  ink: {
    cyan: '#00707F',
    orange: '#935700',
    purple: '#6742CC',
    good: '#0A7552',
    bad: '#C21010',
    muted: '#5C6575',
  },
  tint: {
    cyan: '#DFF1F4',
    orange: '#F7ECDC',
    purple: '#ECE7FB',
    good: '#DFF0E9',
    bad: '#FAE3E3',
    muted: '#E8EDF3',
  },
};

export const darkTheme: Theme = {
  ...lightTheme,
  dark: true,
  page: '#0F172A',
  card: '#1E293B',
  text: '#F3F4F6',
  line: '#334155',
  primary: '#22D3EE',
  header: '#1E293B',
  onHeader: '#F3F4F6',
  hover: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(2, 6, 23, 0.7)',
  shadow: '0 2px 4px rgba(0, 0, 0, 0.25)',
  raisedShadow: '0 4px 16px rgba(0, 0, 0, 0.6)',
  ink: {
    cyan: '#22D3EE',
    orange: '#FF9800',
    purple: '#B9A4FB',
    good: '#2DCB96',
    bad: '#FA8A8A',
    muted: '#9DABBF',
  },
  tint: {
    cyan: '#1E4052',
    orange: '#3D3733',
    purple: '#323558',
    good: '#1B3E44',
    bad: '#3E3342',
    muted: '#2B384C',
  },
};

export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24 } as const;
export const radius = { sm: 8, md: 16, lg: 24, pill: 999 } as const;
export const size = {
  target: 44,
  control: 50,
  column: 760,
  sidebar: 232,
  listPane: 360,
  wide: 900,
} as const;
/** How far text grows in headers and tabs, which would otherwise crowd out what they head. */
export const BAR_TEXT_SCALE = 1.4;
export const MONO_FONT = 'IBMPlexMono_600SemiBold';
