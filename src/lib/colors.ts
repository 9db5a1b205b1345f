export const LIGHT_COLORS = {
  background: '#F5F1E8',
  surface: '#FFFDF8',
  surfaceMuted: '#EBE5D8',
  surfaceSelected: '#FFFDF8',
  separator: '#E2DBCB',
  marginLine: '#EBC3BA',
  textPrimary: '#211E19',
  textSecondary: '#655E52',
  textTertiary: '#736B5D',
  accent: '#1D5FC9',
  accentTint: '#E3ECFA',
  onAccent: '#FFFFFF',
  meetingText: '#A84A06',
  meetingMarker: '#DD6B0D',
  meetingTint: '#FCEBD9',
  importantMarker: '#B57F00',
  success: '#1E7444',
  danger: '#BE2F2A',
  dangerTint: '#FBE6E3',
  switchThumb: '#FFFFFF',
  switchTrack: '#D5CDBB',
  backdrop: '#14110C73',
  shadow: '#3C301424',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  background: '#11100E',
  surface: '#1E1C19',
  surfaceMuted: '#2B2824',
  surfaceSelected: '#47423B',
  separator: '#35312B',
  marginLine: '#573530',
  textPrimary: '#F4F0E8',
  textSecondary: '#B5AD9F',
  textTertiary: '#978F81',
  accent: '#82B2FF',
  accentTint: '#1B2940',
  onAccent: '#11100E',
  meetingText: '#FFAB66',
  meetingMarker: '#FF9A45',
  meetingTint: '#3A2614',
  importantMarker: '#F5C542',
  success: '#63CF92',
  danger: '#FF8A80',
  dangerTint: '#3E1D1A',
  switchThumb: '#FFFFFF',
  switchTrack: '#47423B',
  backdrop: '#000000A6',
  shadow: '#00000080',
};

/** Pairs of text and background tokens with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { text: 'textSecondary', background: 'surfaceMuted' },
  schedule: { text: 'accent', background: 'accentTint' },
  meeting: { text: 'meetingText', background: 'meetingTint' },
  danger: { text: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { text: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
