import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, View } from 'react-native';
import { useColors, useHasLargeText, useIsCramped } from '../../theme';
import { Box } from './Box';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePress } from './use-press';

/**
 * A line of a card. From the left: `icon` (tinted by `tone`) or `leading`; `caption`, `title`,
 * `detail` and children, one under another; `value`; `mark`; `trailing`. With `href` or `onPress`
 * it can be pressed, and its mark is a chevron. `trailing` lies outside that, so it can be a button.
 * A cramped row has no `icon`, and with large text all but the mark stand one under another.
 */
export function Row({
  icon,
  tone,
  leading,
  caption,
  title,
  detail,
  value,
  trailing,
  href,
  onPress,
  mark = (href || onPress) && !trailing ? ChevronRight : null,
  children,
  ...props
}) {
  const colors = useColors();
  const isCramped = useIsCramped();
  const hasLargeText = useHasLargeText();
  const [press, working] = usePress(onPress);
  const [Line, action] = href || onPress ? [Touchable, { href, onPress: press }] : [View];

  return (
    <Box className={hasLargeText ? '' : 'flex-row items-center'}>
      <Line
        className={`min-h-13 flex-row items-center rounded-card px-4 py-3 web:!-outline-offset-2 ${hasLargeText ? 'gap-1' : 'flex-1 gap-3'}`}
        {...action}
        {...props}
      >
        {icon && !isCramped && <IconCircle icon={icon} tone={tone} />}
        {!hasLargeText && leading}
        <Box className="flex-1">
          {hasLargeText && leading ? <Box className="pb-1">{leading}</Box> : null}
          {caption ? <Text variant="detail">{caption}</Text> : null}
          {title ? <Text variant="row">{title}</Text> : null}
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {isCramped && value != null && <Text variant="detail">{value}</Text>}
          {children ? <Box className="gap-1.5 pt-1">{children}</Box> : null}
        </Box>
        {!isCramped && value != null && (
          <Text variant="detail" className="max-w-[40%] text-right">
            {value}
          </Text>
        )}
        {working && <ActivityIndicator aria-hidden color={colors.muted} />}
        {!working && mark && <Icon icon={mark} />}
      </Line>
      {trailing ? (
        <Box
          className={`flex-row items-center gap-2 pr-4 ${hasLargeText ? 'flex-wrap pb-3 pl-4' : '-ml-1'}`}
        >
          {trailing}
        </Box>
      ) : null}
    </Box>
  );
}
