import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Plate, QueryView, Row, RowGroup, Section, Skeleton } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { joinFacts } from '../../../lib/format';
import { DirectoryRow } from '../../members/components/MemberRows';
import { usePlateLookup } from '../api';
import { Verdict } from './Verdict';

function SimilarPlates({ plates }) {
  const { t } = useTranslation('lookup');
  return (
    <Section label={t('similar')}>
      <RowGroup>
        {plates.map(({ number, isGuest, name, unitLabel }) => (
          <Row
            key={number}
            leading={
              <View>
                <Plate small number={number} />
              </View>
            }
            detail={joinFacts(isGuest && t('guest'), unitLabel ?? name)}
            href={`/admin/lookup?number=${number}`}
            via="push"
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CarFacts({ number }) {
  const { t } = useTranslation('lookup');
  const { association } = useMembership();
  const lookup = usePlateLookup(association.id, number);

  return (
    <QueryView query={lookup} skeleton={<Skeleton rows={2} />}>
      {({ opens, reason, membership, pass, similar }) => (
        <>
          <Verdict opens={opens} reason={reason} pass={pass} />
          {membership && (
            <Section label={pass ? t('host') : t('owner')}>
              <RowGroup>
                <DirectoryRow member={membership} />
                {pass && (
                  <Row
                    icon={Ticket}
                    caption={t('pass')}
                    title={pass.guestName}
                    href={`/passes/${pass.id}`}
                  />
                )}
              </RowGroup>
            </Section>
          )}
          {similar.length > 0 && <SimilarPlates plates={similar} />}
        </>
      )}
    </QueryView>
  );
}
