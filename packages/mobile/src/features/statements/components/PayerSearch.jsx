import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, QueryView, Row, RowGroup, SearchBox, Section, Text } from '../../../components/ui';
import { useMemberDirectory } from '../../members/api';

const SHOWN = 8;

/** Finds the approved member whom a line is for. It first offers those with the payer's name. */
export function PayerSearch({ associationId, payer, onChoose }) {
  const { t } = useTranslation('statements');
  const [typed, setTyped] = useState('');
  // Banks give every first name, and members often only one.
  const q = typed || payer?.split(' ').slice(0, 2).join(' ').slice(0, 120);
  const members = useMemberDirectory(associationId, { q });

  function renderMembers({ items }) {
    const approved = items.filter(({ status }) => status === 'approved');
    return (
      <>
        <RowGroup>
          {approved.slice(0, SHOWN).map(({ id, unitLabel, user: { name } }) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              detail={unitLabel}
              onPress={() => onChoose({ id, name, unitLabel })}
            />
          ))}
        </RowGroup>
        {(approved.length === 0 || approved.length > SHOWN) && (
          <Text variant="detail" className="px-1">
            {approved.length === 0 ? t('record.nobody', { words: q }) : t('record.more')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Section label={t('record.who')}>
      <SearchBox label={t('record.search')} onSearch={setTyped} />
      <QueryView query={members}>{renderMembers}</QueryView>
    </Section>
  );
}
