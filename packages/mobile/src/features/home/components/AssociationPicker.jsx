import { router, useSegments } from 'expo-router';
import Building from 'lucide-react-native/icons/building-complex';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chips,
  Choices,
  Icon,
  IconCircle,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  Touchable,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { joinFacts } from '../../../lib/format';
import { useHasLargeText } from '../../../theme';

const standing = (t, { status, unitLabel }, role) =>
  joinFacts(status === 'pending' ? t('picker.pending') : t(`roles.${role}`), unitLabel);

function PickerSheet({ onClose }) {
  const { t } = useTranslation('home');
  const { memberships, association, isAdmin, view, switchTo } = useMembership();
  const isOverTabs = !useSegments().includes('(tabs)');

  function choose(associationId, chosenView) {
    switchTo(associationId, chosenView);
    onClose();
    // What is open beside the sidebar belongs to the last choice.
    if (isOverTabs) router.dismissTo('/');
  }

  return (
    <Sheet title={t('picker.title')} onClose={onClose}>
      <Choices
        label={t('picker.title')}
        value={association.id}
        onChange={choose}
        options={memberships.map((membership) => ({
          value: membership.associationId,
          label: membership.association.name,
          detail: standing(t, membership, membership.role),
          icon: Building,
        }))}
      />
      {isAdmin && (
        <Section label={t('picker.viewAs')}>
          <Chips
            label={t('picker.viewAs')}
            value={view}
            onChange={(chosen) => choose(association.id, chosen)}
            options={['admin', 'resident'].map((value) => ({ value, label: t(`roles.${value}`) }))}
          />
        </Section>
      )}
      <Section label={t('picker.another')}>
        <RowGroup>
          <Row icon={ScanLine} title={t('access.join')} href="/join" onPress={onClose} />
          <Row icon={Plus} title={t('access.register')} href="/register" onPress={onClose} />
        </RowGroup>
      </Section>
    </Sheet>
  );
}

/** The current association and role, and the way to the others. `compact` is for the sidebar. */
export function AssociationPicker({ compact }) {
  const { t } = useTranslation('home');
  const { membership, association, view } = useMembership();
  const [open, setOpen] = useState(false);
  const role = standing(t, membership, view);
  const hasIcon = !useHasLargeText() && !compact;

  return (
    <>
      <Touchable
        aria-label={t('picker.open', { name: association.name, role })}
        onPress={() => setOpen(true)}
        className={`flex-row items-center gap-3 rounded-[32px] pr-4 ${compact ? 'bg-sunken py-2' : 'bg-card py-2.5'} ${hasIcon ? 'pl-2.5' : 'pl-4'}`}
      >
        {hasIcon && <IconCircle icon={Building} tone="accent" />}
        <View className="flex-1">
          <Text variant={compact ? 'strong' : 'row'} numberOfLines={2}>
            {association.name}
          </Text>
          <Text variant="detail">{role}</Text>
        </View>
        <Icon icon={ChevronsUpDown} size={18} />
      </Touchable>
      {open && <PickerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
