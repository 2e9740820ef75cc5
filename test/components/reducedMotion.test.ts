import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, launchApp, pressButton, simulateEvent } from '../harness/app';

// Under Jest, Reanimated exposes its current values as `jestAnimatedStyle` and `jestAnimatedProps`.

/** Shorter than the entrance and the ring animation, and longer than the press animation. */
const MID_ANIMATION_MS = 150;

/** Changes the system setting while the app runs. */
async function launchAndSetReducedMotion(isReduceMotionEnabled: boolean) {
  const { accessibility } = (await launchApp()).services;
  await simulateEvent(() => accessibility.setPreferences({ isReduceMotionEnabled }));
}

async function getPressedButtonStyle() {
  const button = screen.getByRole('button', { name: 'Log sunscreen' });
  await simulateEvent(() => fireEvent(button, 'pressIn'), MID_ANIMATION_MS);
  return button.props.jestAnimatedStyle.value;
}

async function logAndAdvanceAnimations() {
  await pressButton('Log sunscreen');
  await advanceTimers(MID_ANIMATION_MS);
}

function getToastStyle() {
  let element = screen.getByRole('alert');
  while (!element.props.jestAnimatedStyle) {
    element = element.parent;
  }
  return element.props.jestAnimatedStyle.value;
}

/** Returns the distinct opacities of the lit segments of the countdown ring. */
function getRingOpacities() {
  const opacities = screen
    .getByRole('summary')
    .findAll(element => element.props.jestAnimatedProps)
    .map(segment => segment.props.jestAnimatedProps.value.strokeOpacity);
  return [...new Set(opacities)];
}

function getTopScreenAnimation() {
  return screen.root.findAll(element => element.props.stackAnimation).at(-1).props.stackAnimation;
}

describe('without reduced motion', () => {
  beforeEach(() => launchAndSetReducedMotion(false));

  it('scales a pressed button', async () => {
    const { transform } = await getPressedButtonStyle();

    expect(transform[0].scale).toBeLessThan(1);
  });

  it('slides the toast in', async () => {
    await logAndAdvanceAnimations();

    expect(getToastStyle().transform[0].translateY).toBeGreaterThan(0);
  });

  it('fills the countdown ring segment by segment', async () => {
    await logAndAdvanceAnimations();

    expect(getRingOpacities()).toEqual(expect.arrayContaining([0, 1]));
  });

  it("opens a screen with the system's transition", async () => {
    await pressButton('Log with details');

    expect(getTopScreenAnimation()).toBe('default');
  });
});

describe('with reduced motion switched on while the app runs', () => {
  beforeEach(() => launchAndSetReducedMotion(true));

  it('only dims a pressed button', async () => {
    const { opacity, transform } = await getPressedButtonStyle();

    expect(transform).toEqual([{ scale: 1 }]);
    expect(opacity).toBeLessThan(1);
  });

  it('only fades the toast in', async () => {
    await logAndAdvanceAnimations();

    expect(getToastStyle().transform).toEqual([{ translateY: 0 }]);
    expect(getToastStyle().opacity).toBeGreaterThan(0);
    expect(getToastStyle().opacity).toBeLessThan(1);
  });

  it('fades all segments of the countdown ring together', async () => {
    await logAndAdvanceAnimations();

    expect(getRingOpacities()).toHaveLength(1);
    expect(getRingOpacities()[0]).toBeLessThan(1);
  });

  it('opens a screen with a fade', async () => {
    await pressButton('Log with details');

    expect(getTopScreenAnimation()).toBe('fade');
  });
});
