import { MEDIA_TAGS } from '@walkboard/domain/media';
import { AUDIENCES } from '@walkboard/domain/notes';
import type { MediaFilter } from '@/hooks/api/media';

/** The filter that a link asks for, without what is not one. */
export function filterOf(params: { audience?: string; tag?: string }): MediaFilter {
  return {
    audience: AUDIENCES.find((audience) => audience === params.audience),
    tag: MEDIA_TAGS.find((tag) => tag === params.tag),
  };
}
