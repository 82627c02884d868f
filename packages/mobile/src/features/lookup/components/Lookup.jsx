import { normalisePlate, plateField, spacePlate } from '@ograda/shared/plates';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SearchBox } from '../../../components/ui';
import { CarFacts } from './CarFacts';

/** `asked` is what the box holds at first. */
export function Lookup({ asked }) {
  const { t } = useTranslation('lookup');
  const [typed, setTyped] = useState(asked);
  const number = plateField.safeParse(typed).data;

  return (
    <Screen back="/admin" label={t('places.admin')} title={t('title')}>
      <SearchBox
        capitals
        autoFocus={!number}
        label={t('plate')}
        defaultValue={spacePlate(normalisePlate(asked))}
        onSearch={setTyped}
        onSubmit={setTyped}
      />
      {number ? (
        <CarFacts number={number} />
      ) : (
        <EmptyState
          icon={ScanSearch}
          title={t('start.title')}
          text={typed ? t('fields.plate_format') : t('start.text')}
        />
      )}
    </Screen>
  );
}
