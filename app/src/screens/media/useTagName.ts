import { languageOf } from '@walkboard/domain/language';
import { TAG_NAMES, type MediaTag } from '@walkboard/domain/media';
import { useTranslation } from 'react-i18next';

export function useTagName(): (tag: MediaTag) => string {
  const language = languageOf(useTranslation().i18n.language);
  return (tag) => TAG_NAMES[tag][language];
}
