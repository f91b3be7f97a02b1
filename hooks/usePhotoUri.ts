import { useServices } from '@/context/ServicesContext';

/** Null without a photo, and when its file is missing. */
export function usePhotoUri(photoFile: string | null | undefined): string | null {
  const { photoStore } = useServices();
  return photoFile ? photoStore.uriOf(photoFile) : null;
}
