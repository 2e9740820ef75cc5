import { formatRgb, rgb } from 'culori';
import {
  colorsByScheme,
  fixedColors,
  GRADIENT_GLOW_OPACITY,
  gradients,
  uvLevelColors,
} from '../../src/theme/colors';
import { getContrastRatio } from '../harness/contrast';

const SURFACES = ['background', 'secondaryBackground', 'tertiaryBackground'];

function pairWithSurfaces(colorNames) {
  return colorNames.flatMap(name => SURFACES.map(surface => [name, surface]));
}

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  it.each([
    ...pairWithSurfaces(['foreground', 'mutedForeground', 'primary', 'error']),
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
    ['primary', 'primaryContainer'],
    ['warning', 'warningContainer'],
    ['onAccent', 'accent'],
    ['background', 'foreground'],
  ])('has a text contrast of 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], [colors[background]])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(pairWithSurfaces(['outline', 'streak', 'highlight']))(
    'has a graphic contrast of 3 for %s on %s',
    (graphic, background) => {
      expect(getContrastRatio(colors[graphic], [colors[background]])).toBeGreaterThanOrEqual(3);
    },
  );
});

it.each(Object.entries(uvLevelColors))(
  'has a text contrast of 4.5 on the %s UV badge',
  (_level, color) => {
    expect(getContrastRatio(fixedColors.onUvLevel, [color])).toBeGreaterThanOrEqual(4.5);
  },
);

it.each(Object.entries(gradients))(
  'has a text contrast of 4.5 on the lightest part of the %s gradient',
  (_name, [startColor]) => {
    const glow = formatRgb({ ...rgb(fixedColors.accent), alpha: GRADIENT_GLOW_OPACITY });

    expect(
      getContrastRatio(fixedColors.onGradientMuted, [startColor, glow]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
