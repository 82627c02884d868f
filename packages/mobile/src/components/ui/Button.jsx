import { ActivityIndicator, View } from 'react-native';
import { useColors, useHasLargeText } from '../../theme';
import { Icon } from './Icon';
import { useSurface } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePress } from './use-press';

const LOOKS = {
  accent: ['bg-accent', 'on-accent'],
  soft: ['bg-accent-soft', 'accent'],
  danger: ['bg-problem-soft', 'problem'],
  quiet: ['bg-transparent', 'accent'],
  bare: ['bg-transparent', 'muted'],
};

const PLAIN_ON = {
  page: ['bg-card', 'ink'],
  card: ['bg-sunken', 'ink'],
  night: ['bg-paper', 'on-paper'],
};

function ButtonFrame({
  variant,
  icon,
  iconSize,
  busy,
  disabled,
  onPress,
  className,
  children,
  ...props
}) {
  const colors = useColors();
  const surface = useSurface();
  const [press, working] = usePress(onPress);
  const [fill, tone] = LOOKS[variant] ?? PLAIN_ON[surface];
  const isBusy = Boolean(busy || working);

  return (
    <Touchable
      // A busy button is not disabled, which would take the keyboard's focus off it.
      onPress={isBusy ? undefined : press}
      disabled={Boolean(disabled)}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-sheet ${fill} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isBusy && icon && <Icon icon={icon} tone={tone} size={iconSize} />}
      {children(tone)}
    </Touchable>
  );
}

/**
 * `variant`: accent (one a screen), soft, plain, danger or quiet. Takes `href` or `onPress`, and
 * is busy for as long as a promise from `onPress` is open.
 */
export function Button({ label, variant = 'accent', icon, small, className = '', ...props }) {
  const size = small ? 'min-h-11 px-4 py-2' : 'min-h-13 px-5 py-2';
  return (
    <ButtonFrame
      variant={variant}
      icon={!useHasLargeText() && icon}
      iconSize={small ? 17 : 20}
      className={`max-w-full ${size} ${className}`}
      {...props}
    >
      {(tone) => (
        <Text variant={small ? 'strong' : 'button'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      )}
    </ButtonFrame>
  );
}

/** A round button, whose `label` is read out. `variant="bare"` has no fill; `count` is a badge. */
export function IconButton({ label, variant = 'plain', count, className = '', ...props }) {
  return (
    <ButtonFrame
      variant={variant}
      aria-label={label}
      className={`h-11 w-11 ${className}`}
      {...props}
    >
      {() =>
        count > 0 && (
          <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
            <Text variant="tab" tone="on-accent">
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )
      }
    </ButtonFrame>
  );
}

/** Buttons side by side, which wrap when their words are long. `className="grow"` shares the room. */
export function ButtonRow({ children }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
