import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Section, Text } from '../src/components/ui';

const TOPICS = ['kept', 'seen', 'shared', 'duration', 'rights'];

export default function PrivacyNotice() {
  const { t } = useTranslation('privacy');
  return (
    <Screen label="Ograda" title={t('privacy')} back refresh={false}>
      <Text className="px-1">{t('lead')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} label={t(`${topic}.title`)}>
          <Card>
            <Text>{t(`${topic}.text`)}</Text>
          </Card>
        </Section>
      ))}
      <Button variant="plain" label={t('account:title')} href="/account" />
    </Screen>
  );
}
