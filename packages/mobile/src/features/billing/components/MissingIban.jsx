import { useTranslation } from 'react-i18next';
import { Button, CallAdminButton, Notice } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';

export function MissingIban() {
  const { t } = useTranslation('billing');
  const { association, isAdmin } = useMembership();
  const text = isAdmin ? t('noIban.admin') : t('noIban.resident');
  return (
    <Notice tone="waiting" title={t('noIban.title')} text={text}>
      {isAdmin ? (
        <Button small variant="plain" label={t('noIban.add')} href="/admin/association" />
      ) : (
        <CallAdminButton small association={association} />
      )}
    </Notice>
  );
}
