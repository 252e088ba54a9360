import { useNavigation } from '@react-navigation/native';
import { useInventoryPhotos } from '@/hooks/api/media';
import { ThumbnailStrip } from './Thumbnail';

export function InventoryPhotos({ jobId, itemId }: { jobId: string; itemId: string }) {
  const navigation = useNavigation();
  return (
    <ThumbnailStrip
      files={useInventoryPhotos(jobId, itemId).data ?? []}
      onOpen={(mediaId) => navigation.navigate('Media', { jobId, mediaId, itemId })}
    />
  );
}
