import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { calendarRoutes } from './calendar';
import { companyRoutes } from './company';
import { crewRoutes } from './crew';
import { customerRoutes } from './customers';
import { customerSideRoutes } from './customerSide';
import { dispatchRoutes } from './dispatch';
import { inventoryRoutes } from './inventory';
import { jobRoutes } from './jobs';
import { mapRoutes } from './maps';
import { mediaRoutes } from './media';
import { messageRoutes } from './messages';
import { myJobRoutes } from './myJobs';
import { noteRoutes } from './notes';
import { peopleRoutes } from './people';
import { planRoutes } from './plan';
import { serviceRoutes } from './service';
import { templateRoutes } from './templates';
import { truckRoutes } from './trucks';
import type { InputOf, ReplyOf } from './route';

/** The whole API. The server, the app's client, the OpenAPI page and the access test are all driven by it. */
export const routes = {
  ...authRoutes,
  ...billingRoutes,
  ...calendarRoutes,
  ...companyRoutes,
  ...crewRoutes,
  ...customerRoutes,
  ...customerSideRoutes,
  ...dispatchRoutes,
  ...inventoryRoutes,
  ...jobRoutes,
  ...mapRoutes,
  ...mediaRoutes,
  ...messageRoutes,
  ...myJobRoutes,
  ...noteRoutes,
  ...peopleRoutes,
  ...planRoutes,
  ...serviceRoutes,
  ...templateRoutes,
  ...truckRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type Input<Name extends RouteName> = { [Each in RouteName]: InputOf<Routes[Each]> }[Name];
export type Reply<Name extends RouteName> = ReplyOf<Routes[Name]>;

/** The names of the routes that have this shape. */
export type RouteNameWith<Shape> = {
  [Name in RouteName]: Routes[Name] extends Shape ? Name : never;
}[RouteName];
