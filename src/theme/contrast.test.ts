import {colord} from 'colord';
import fc from 'fast-check';
import {themeColors} from './colors';
import {getSchoolColors} from './schoolColors';

const colorPairs = [
  ['foreground', 'background'],
  ['muted', 'background'],
  ['muted', 'surface-muted'],
  ['inverse', 'foreground'],
  ['ink', 'accent'],
  ['white', 'accept'],
  ['white', 'reject'],
  ['white', 'overlay'],
  ...['season', 'single', 'tailgate', 'success', 'warning', 'danger'].map(
    name => [name, `${name}-tint`],
  ),
];

describe.each(['light', 'dark'])('%s theme', scheme => {
  it.each(colorPairs)('%s on %s reaches 4.5:1', (text, background) => {
    const colors = themeColors[scheme];

    const contrast = colord(colors[text]).contrast(colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

it('darkens any school colour until muted white text reaches 4.5:1', () => {
  const channel = fc.integer({min: 0, max: 255});
  fc.assert(
    fc.property(fc.record({r: channel, g: channel, b: channel}), rgb => {
      const {primary} = getSchoolColors({id: '', color: colord(rgb).toHex()});

      const contrast = colord(primary).contrast(
        themeColors.light['white-muted'],
      );

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    }),
    {seed: 1},
  );
});
