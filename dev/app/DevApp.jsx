import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from '../../packages/mobile/src/contexts/Services';
import { instantPaymentGateway } from './payment-gateway';
import { pollingPushChannel } from './push-channel';

const routes = require.context('../../packages/mobile/app', true, /\.jsx$/);

const standIns = { pushChannel: pollingPushChannel, paymentGateway: instantPaymentGateway };

/** The app as it ships, with the stand-ins handed in. */
export function DevApp() {
  return (
    <ServicesProvider value={standIns}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
