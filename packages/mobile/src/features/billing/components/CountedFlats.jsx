import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Section, Text } from '../../../components/ui';
import { formatDay, joinFacts } from '../../../lib/format';

const AT_FIRST = 24;
const AT_A_TIME = 200;

/** The flats of a collective payment, each `{ unitLabel, name?, validTo? }`. */
export function CountedFlats({ units }) {
  const { t } = useTranslation('billing');
  const [shown, setShown] = useState(AT_FIRST);

  return (
    <Section label={joinFacts(t('collective.counted'), units.length)}>
      <Card className="gap-2">
        {units.slice(0, shown).map(({ unitLabel, name, validTo }, index) => (
          <View key={index} className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong">{unitLabel ?? name ?? t('collective.noFlat')}</Text>
            {validTo && (
              <Text variant="detail" tone="good">
                {t('collective.until', { day: formatDay(validTo) })}
              </Text>
            )}
          </View>
        ))}
        {units.length > shown && (
          <Button
            small
            variant="quiet"
            label={t('showMore')}
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        )}
      </Card>
    </Section>
  );
}
