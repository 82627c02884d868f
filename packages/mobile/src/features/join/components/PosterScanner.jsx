import { readInviteCode } from '@ograda/shared/invites';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Notice, Row, RowGroup, Sheet } from '../../../components/ui';
import { prepareQrReader } from '../qr-reader';

const QR_ONLY = { barcodeTypes: ['qr'] };

function Viewfinder({ onCode, onFailure, onClose }) {
  const { t } = useTranslation('join');
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const isDone = useRef(false);

  // The camera reports a code many times a second for as long as it sees it.
  function read({ data }) {
    if (isDone.current) return;
    const code = readInviteCode(data);
    if (!code) return setSawOtherCode(true);
    isDone.current = true;
    onClose();
    onCode(code);
  }

  return (
    <Sheet title={t('scan.title')} text={t('scan.aim')} onClose={onClose}>
      <View className="aspect-square items-center justify-center overflow-hidden rounded-card bg-night">
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
        <View className="aspect-square w-2/3 rounded-card border-4 border-paper" />
      </View>
      {sawOtherCode && <Notice tone="waiting" text={t('scan.otherCode')} />}
    </Sheet>
  );
}

/** Opens the camera on request, and calls `onCode` with the first invite code that it sees. */
export function PosterScanner({ onCode, onNoCamera }) {
  const { t } = useTranslation('join');
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState('closed');

  function fallBack() {
    setCamera('unavailable');
    onNoCamera();
  }

  async function openCamera() {
    if (!(await requestPermission()).granted) return fallBack();
    await prepareQrReader();
    setCamera('open');
  }

  return (
    <>
      <RowGroup dark className="py-3">
        <Row
          icon={QrCode}
          tone="brand"
          title={t('scan.title')}
          detail={t('scan.where')}
          mark={ScanLine}
          onPress={openCamera}
        />
      </RowGroup>
      {camera === 'unavailable' && (
        <Notice tone="waiting" icon={CameraOff} text={t('scan.noCamera')}>
          {Platform.OS !== 'web' && (
            <Button small variant="plain" label={t('openSettings')} onPress={openSettings} />
          )}
        </Notice>
      )}
      {camera === 'open' && (
        <Viewfinder onCode={onCode} onFailure={fallBack} onClose={() => setCamera('closed')} />
      )}
    </>
  );
}
