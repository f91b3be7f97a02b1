import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';

interface PhotoProps {
  uri: string | null;
  label: string;
  size: number;
}

/** A square picture of a vehicle, or its silhouette when there is none to show. */
export function Photo({ uri, label, size }: PhotoProps): ReactNode {
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const square = { width: size, height: size };

  return (
    <View className="justify-center overflow-hidden rounded-control bg-line" style={square}>
      {uri && uri !== brokenUri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          // A copy in the disk cache would outlive a deleted photo.
          cachePolicy="memory"
          style={square}
          onError={() => setBrokenUri(uri)}
        />
      ) : (
        <Icon name="car-sport" size={size * 0.56} color="muted" />
      )}
    </View>
  );
}
