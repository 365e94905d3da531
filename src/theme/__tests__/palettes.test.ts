import { EXPENSE_CATEGORIES } from '../../domain/expenses/expense';
import { FILL_PALETTES, getTint, GRADIENTS, PALETTES } from '../palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TINTED_COLORS = ['textMuted', 'accentText', 'success', 'warning', 'danger', 'info'];

function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of `foreground` on `background`, with the translucent `overlay` between them. */
function getContrast(foreground, background, overlay = '#00000000') {
  const overlayChannels = parseChannels(overlay);
  const blended = parseChannels(background).map(
    (value, index) => value + (overlayChannels[index] - value) * overlayChannels[3],
  );
  const luminances = [getLuminance(parseChannels(foreground)), getLuminance(blended)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

describe.each(Object.entries(PALETTES))('the %s theme', (themeName, palette) => {
  const fills = FILL_PALETTES[themeName];

  it('has legible text on every surface', () => {
    const pairs = [
      ...listPairs(['text', ...TINTED_COLORS], ['background', 'surface', 'surfaceRaised']),
      ...listPairs(EXPENSE_CATEGORIES, ['surface']),
      ['onAccent', 'accent'],
      ['background', 'danger'],
      ['text', 'border'],
    ];

    expect(
      pairs.filter(([text, surface]) => getContrast(palette[text], palette[surface]) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  it('has legible colored text on its own tint', () => {
    const pairs = listPairs(TINTED_COLORS, ['background', 'surface']);

    expect(
      pairs.filter(
        ([color, surface]) =>
          getContrast(palette[color], palette[surface], getTint(fills[color])) < MIN_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });

  it('has legible muted text in every banner', () => {
    expect(
      TINTED_COLORS.filter(
        (color) =>
          getContrast(palette.textMuted, palette.background, getTint(fills[color])) < MIN_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });

  it('has chart colors that stand out from a card', () => {
    expect(
      EXPENSE_CATEGORIES.filter(
        (category) => getContrast(fills[category], palette.surface) < MIN_GRAPHIC_CONTRAST,
      ),
    ).toEqual([]);
  });
});

it.each([
  ['onAccent', 'amber'],
  ['onGradientMuted', 'slate'],
  ['onGradientMuted', 'blue'],
])('has legible %s text at both ends of the %s gradient', (text, gradient) => {
  expect(
    Math.min(...GRADIENTS[gradient].map((color) => getContrast(PALETTES.dark[text], color))),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
