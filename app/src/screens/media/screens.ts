import type { ScreenTable } from '@/navigation/screenTable';
import { MediaScreen, type MediaLink } from './viewer/MediaScreen';

export interface MediaParams {
  Media: MediaLink;
}

export const mediaScreens: ScreenTable<MediaParams> = {
  Media: { path: 'media/:jobId/:mediaId', needs: 'signedIn', component: MediaScreen },
};
