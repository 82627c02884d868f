import { useLocalSearchParams } from 'expo-router';
import { Lookup } from '../../../src/features/lookup/components/Lookup';

export default function LookupRoute() {
  const asked = String(useLocalSearchParams().number ?? '');
  return <Lookup key={asked} asked={asked} />;
}
