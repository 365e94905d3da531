import { Dimensions, type TextProps } from 'react-native';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** Reads the scaling props from React's fiber tree, because react-native-web does not pass them to the DOM. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1] as ReactFiber | null;
  while (fiber) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return 1;
}

/** Scales text as a phone's text size setting does, and reports `fontScale` to the app's layouts. */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  function scaleTextElements(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      element.style.zoom = String(Math.min(fontScale, getMaxFontScale(element)));
    }
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleTextElements).observe(document.body, { childList: true, subtree: true });
}
