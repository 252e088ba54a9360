import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import { ContractTextPane } from '../crew/ContractTextPane';
import { CatalogPane } from '../inventory/CatalogPane';
import { TemplatesPane } from '../messages/TemplatesPane';
import { ActivityPane } from './ActivityPane';
import { PeoplePane } from './PeoplePane';
import { ProfilePane } from './ProfilePane';
import { TrucksPane } from './TrucksPane';

const PEOPLE = { name: 'people', icon: 'people-outline', Pane: PeoplePane } as const;

export const SECTIONS = [
  { name: 'profile', icon: 'business-outline', Pane: ProfilePane },
  PEOPLE,
  { name: 'trucks', icon: 'bus-outline', Pane: TrucksPane },
  { name: 'catalog', icon: 'bed-outline', Pane: CatalogPane },
  { name: 'templates', icon: 'chatbubbles-outline', Pane: TemplatesPane },
  { name: 'contract', icon: 'reader-outline', Pane: ContractTextPane },
  { name: 'activity', icon: 'time-outline', Pane: ActivityPane },
] as const satisfies { name: string; icon: IconName; Pane: ComponentType }[];

export type SectionName = (typeof SECTIONS)[number]['name'];

/** The section that a link names, else the one that is opened most. */
export function sectionNamed(name: string | undefined) {
  return SECTIONS.find((section) => section.name === name) ?? PEOPLE;
}
