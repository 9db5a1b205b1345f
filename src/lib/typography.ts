import type { TextStyle } from 'react-native';

export const FONTS = {
  roundedHeavy: 'Nunito_800ExtraBold',
  roundedBold: 'Nunito_700Bold',
  roundedSemiBold: 'Nunito_600SemiBold',
  text: 'Inter_400Regular',
  textMedium: 'Inter_500Medium',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.roundedHeavy, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.roundedHeavy, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.roundedHeavy, fontSize: 17, lineHeight: 22 },
  subtitle: { fontFamily: FONTS.roundedSemiBold, fontSize: 14, lineHeight: 18 },
  sectionLabel: {
    fontFamily: FONTS.roundedHeavy,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  label: { fontFamily: FONTS.roundedHeavy, fontSize: 15, lineHeight: 18 },
  control: { fontFamily: FONTS.roundedBold, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: FONTS.roundedBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.roundedBold, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: FONTS.text, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.textMedium, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: FONTS.text, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.text, fontSize: 13, lineHeight: 18 },
  weekday: {
    fontFamily: FONTS.roundedHeavy,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  calendarCell: { fontFamily: FONTS.roundedBold, fontSize: 11, lineHeight: 14 },
  calendarCellSmall: { fontFamily: FONTS.roundedBold, fontSize: 10, lineHeight: 13 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** For headers and the tab bar, whose height is fixed. */
export const MAX_HEADER_FONT_SCALE = 1.2;
/** For calendar grids, whose columns cannot grow. */
export const MAX_GRID_FONT_SCALE = 1.15;
