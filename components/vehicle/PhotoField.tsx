import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PhotoChooser } from '@/hooks/forms/usePhotoChoice';
import { usePhotoUri } from '@/hooks/usePhotoUri';

import { Tile } from '../ui/Tile';
import { Photo } from './Photo';

interface PhotoFieldProps {
  savedFile: string | null | undefined;
  chooser: PhotoChooser;
}

export function PhotoField({
  savedFile,
  chooser: { choice, pick, remove },
}: PhotoFieldProps): ReactNode {
  const savedUri = usePhotoUri(choice.kind === 'unchanged' ? savedFile : null);
  const uri = choice.kind === 'draft' ? choice.uri : savedUri;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Photo uri={uri} label="Vehicle photo" size={72} />
      <Tile
        icon="images"
        label="Library"
        name="Choose photo from library"
        onPress={() => pick('library')}
      />
      <Tile
        icon="camera"
        label="Camera"
        name="Take photo with camera"
        onPress={() => pick('camera')}
      />
      {uri && <Tile icon="trash" label="Remove" name="Remove photo" onPress={remove} />}
    </View>
  );
}
