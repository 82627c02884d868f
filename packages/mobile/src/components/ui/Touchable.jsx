import { router } from 'expo-router';
import { Pressable } from 'react-native';

const TICKED_BY_SPACE = ['radio', 'switch', 'checkbox'];

/** Anything that can be pressed. With `href` it is a link, opened by `router[via]`. */
export function Touchable({ href, via = 'navigate', role, onPress, className = '', ...props }) {
  function press(event) {
    // In a browser these keys open a link in a new tab.
    if (href && (event?.metaKey || event?.ctrlKey)) return;
    event?.preventDefault?.();
    onPress?.();
    if (href) router[via](href);
  }

  return (
    <Pressable
      role={role ?? (href ? 'link' : 'button')}
      href={typeof href === 'string' && !role && !props.disabled ? href : undefined}
      onPress={press}
      onKeyDown={(event) => event.key === ' ' && TICKED_BY_SPACE.includes(role) && press(event)}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}
