import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bearerHeader } from '../../lib/api';
import { useOnline } from '../../lib/connection';
import { onSessionEnd } from '../../lib/session';
import { API_URL } from '../../lib/settings';
import { Icon } from './Icon';

onSessionEnd(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));

/**
 * A picture from an API `path`, fetched as the signed-in user, or from a `uri` on the device.
 * `className` gives its size and corners. `cache={false}` keeps it off the device.
 */
export function ApiImage({ path, uri, label, cache = true, fit = 'cover', className = '', style }) {
  const online = useOnline();
  const [failure, setFailure] = useState(null);
  const source = useMemo(
    () => (path ? { uri: API_URL + path, headers: bearerHeader() } : { uri }),
    [path, uri],
  );
  // A change of picture or of connection is worth another try.
  if (failure && (failure.source !== source || failure.online !== online)) setFailure(null);

  return (
    <View
      style={style}
      className={`items-center justify-center overflow-hidden ${fit === 'cover' ? 'bg-sunken' : ''} ${className}`}
    >
      {failure ? (
        <Icon icon={ImageOff} tone="muted" />
      ) : (
        <Image
          source={source}
          accessible
          accessibilityLabel={label}
          cachePolicy={cache ? 'memory-disk' : 'none'}
          contentFit={fit}
          onError={() => setFailure({ source, online })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
