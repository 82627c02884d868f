import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../../components/ui';

/** A place's icon and name, lit while it is the current one. `text` holds the name's props. */
export function PlaceLink({ place, isCurrent, via, iconSize, text, className }) {
  const { t } = useTranslation();
  const [fill, tone] = isCurrent ? ['bg-accent', 'on-accent'] : ['bg-card', 'ink'];
  return (
    <Touchable
      href={place.href}
      via={via}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      className={`items-center rounded-full ${fill} ${className}`}
    >
      <Icon icon={place.icon} tone={tone} size={iconSize} />
      <Text tone={tone} {...text}>
        {t(`places.${place.name}`)}
      </Text>
    </Touchable>
  );
}
