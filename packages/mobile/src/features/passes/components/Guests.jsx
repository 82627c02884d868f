import { MAX_PASS_HOURS, MAX_PASSES } from '@ograda/shared/limits';
import { isOpenPass } from '@ograda/shared/passes';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  hasAnswer,
  PagedList,
  QueryView,
  RowGroup,
  Screen,
  Section,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { usePasses } from '../api';
import { formatRomanianMoment, keepsRomanianTime } from '../hours';
import { PassRow } from './PassRow';

const soonestFirst = (one, other) => new Date(one.startsAt) - new Date(other.startsAt);

function OpenPasses({ passes }) {
  const { t } = useTranslation('passes');
  const newPass = <Button icon={Plus} label={t('new')} href="/passes/new" />;
  const romanianHours = ({ startsAt, endsAt }) =>
    !keepsRomanianTime(startsAt) &&
    t('inRomania', { moment: [startsAt, endsAt].map(formatRomanianMoment).join(' – ') });

  if (passes.length === 0) {
    const text = t('empty.text', { hours: MAX_PASS_HOURS });
    return (
      <EmptyState icon={Users} title={t('empty.title')} text={text}>
        {newPass}
      </EmptyState>
    );
  }
  return (
    <Section label={t('yours', { used: passes.filter(isOpenPass).length, max: MAX_PASSES })}>
      <RowGroup>
        {[...passes].sort(soonestFirst).map((pass) => (
          <PassRow key={pass.id} pass={pass} note={romanianHours(pass)} />
        ))}
      </RowGroup>
      {newPass}
    </Section>
  );
}

export function Guests() {
  const { t } = useTranslation('passes');
  const { association } = useMembership();
  const open = usePasses({ filter: 'open' });
  const ended = usePasses({ filter: 'ended' });

  return (
    <Screen scroll={!hasAnswer(open)} label={association.name} title={t('places.guests')}>
      <QueryView query={open}>
        {({ items }) => (
          <PagedList
            query={ended}
            header={
              <>
                <OpenPasses passes={items} />
                {ended.data?.items.length > 0 && <Section label={t('earlier')} />}
              </>
            }
            renderRow={(pass) => <PassRow pass={pass} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
