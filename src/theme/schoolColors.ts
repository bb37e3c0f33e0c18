import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import type {School} from '../domain/models';
import palette from './palette.json';

extend([a11yPlugin, mixPlugin]);

/** Above 4.5, so that text on translucent white panels also reaches 4.5. */
const MIN_WHITE_CONTRAST = 6.5;

const DEFAULT_COLORS = [
  '#1F55B5',
  '#7A1F2B',
  '#0E6B4B',
  '#A34A00',
  '#4B2C85',
  '#0B6B7D',
  '#2F353F',
] as const;

interface SchoolColors {
  /** The school's colour, darkened as needed to carry white text. */
  primary: string;
  /** The dark end of the school's gradient. */
  shade: string;
  /** A bright version of primary, for the corner glow. */
  glow: string;
}

function getDefaultColor(schoolId: string): string {
  const checksum = [...schoolId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return DEFAULT_COLORS[checksum % DEFAULT_COLORS.length] ?? DEFAULT_COLORS[0];
}

export function getSchoolColors(
  school: Pick<School, 'id' | 'color'>,
): SchoolColors {
  let primary = colord(school.color ?? getDefaultColor(school.id));
  while (primary.contrast(palette.fixed.white) < MIN_WHITE_CONTRAST) {
    primary = primary.darken(0.02);
  }
  return {
    primary: primary.toHex(),
    shade: primary.mix(palette.fixed.black, 0.6).toHex(),
    glow: primary.lighten(0.2).saturate(0.15).toHex(),
  };
}
