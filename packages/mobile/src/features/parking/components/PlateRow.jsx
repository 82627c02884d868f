import { spacePlate } from '@ograda/shared/plates';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, IconButton, Plate, Text } from '../../../components/ui';
import { formatMoment } from '../../../lib/format';
import { GateLabel } from '../../gate/components/GateLabel';
import { useRetryPlate } from '../api';
import { plateTicketHref } from '../plate-ticket';
import { PlateMenu } from './PlateMenu';

export function PlateRow({ plate, isOwn }) {
  const { t } = useTranslation('parking');
  const [menuOpen, setMenuOpen] = useState(false);
  const retry = useRetryPlate(plate.id);
  const { number, gateState, gateCheckedAt } = plate;

  return (
    <View role="group" aria-label={spacePlate(number)} className="gap-3 p-4">
      <View className="flex-row items-center justify-between">
        <Plate number={number} />
        <IconButton
          variant="bare"
          icon={Ellipsis}
          label={t('options', { plate: spacePlate(number) })}
          className="-my-2 -mr-2"
          onPress={() => setMenuOpen(true)}
        />
      </View>
      <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
        <GateLabel state={gateState} isOwn={isOwn} />
        {gateCheckedAt && (
          <Text variant="detail">{t('checked', { when: formatMoment(gateCheckedAt) })}</Text>
        )}
      </View>
      {gateState === 'not_recognised' && (
        <ButtonRow>
          {isOwn && (
            <Button
              small
              variant="soft"
              className="grow"
              label={t('tellAdmin')}
              href={plateTicketHref(number)}
            />
          )}
          <Button
            small
            variant="plain"
            className="grow"
            label={t('tryAgain')}
            onPress={() => retry.run()}
          />
        </ButtonRow>
      )}
      {menuOpen && <PlateMenu plate={plate} isOwn={isOwn} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}
