// A browser has no setting like a phone's text size, so both of its effects are imitated here.

/** Makes `useWindowDimensions()` report the scale, which the web build fixes at 1. */
export function reportFontScale(device, scale) {
  return device.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale: ${scale},`);
    await route.fulfill({ response, body });
  });
}

/** In the page: grows each text as a phone would, by the props that its component was given. */
export function enlargeText(scale) {
  function propsOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    const props = {};
    for (let owner = element[key].return; typeof owner.type !== 'string'; owner = owner.return) {
      Object.assign(props, { ...owner.memoizedProps, ...props });
    }
    return props;
  }

  const texts = [...document.querySelectorAll('[dir=auto]:not([data-enlarged])')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = propsOf(element);
    const cap = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? scale);
    function resize(factor) {
      element.dataset.enlarged = factor;
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    return { element, resize, factor: Math.min(scale, cap), fits: props.adjustsFontSizeToFit };
  });

  for (const { resize, factor } of texts) resize(factor);
  for (const { element, resize, factor } of texts.filter(({ fits }) => fits)) {
    const overflows = () =>
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4;
    for (let smaller = factor; smaller > 0.5 && overflows(); smaller -= 0.05) resize(smaller);
  }
}
