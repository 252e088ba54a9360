import type { Requirement } from '@walkboard/domain/permissions';
import type { ComponentType } from 'react';

export interface ScreenEntry<Params> {
  /** Its link, under /app/. Params that the path does not name go into the query string, so all are text. */
  path: string;
  /** Anyone else who follows the link gets a plain page. */
  needs: Requirement;
  /** Takes the params as its props. */
  component: ComponentType<[Params] extends [undefined] ? object : NonNullable<Params>>;
}

export type ScreenTable<ParamList> = { [Name in keyof ParamList]: ScreenEntry<ParamList[Name]> };
