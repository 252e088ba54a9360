import type { Routes } from '@walkboard/domain/api/routes';
import { authHandlers } from './auth/authHandlers';
import type { Chore, Task } from './background/task';
import { billingHandlers } from './billing/billingHandlers';
import { calendarHandlers } from './calendar/calendarHandlers';
import { companyHandlers } from './company/companyHandlers';
import { peopleHandlers } from './company/peopleHandlers';
import { companyTasks } from './company/tasks';
import { truckHandlers } from './company/truckHandlers';
import { crewHandlers } from './crew/crewHandlers';
import { customerHandlers } from './customers/customerHandlers';
import { dispatchHandlers } from './dispatch/dispatchHandlers';
import type { Handlers } from './http/handlers';
import { serviceHandlers } from './http/serviceHandlers';
import { inventoryHandlers } from './inventory/inventoryHandlers';
import { jobHandlers } from './jobs/jobHandlers';
import { mapHandlers } from './maps/mapHandlers';
import { mediaChores } from './media/chores';
import { mediaHandlers } from './media/mediaHandlers';
import { mailChatLink } from './messages/chatLinks';
import { customerSideHandlers } from './messages/customerSideHandlers';
import { mailEmployeeText } from './messages/employeeTexts';
import { messageHandlers } from './messages/messageHandlers';
import { sendSms } from './messages/sendSms';
import { templateHandlers } from './messages/templateHandlers';
import { myJobHandlers } from './myJobs/myJobHandlers';
import { noticeTasks } from './myJobs/tasks';
import { noteHandlers } from './notes/noteHandlers';
import { planHandlers } from './plan/planHandlers';

export const handlers: Handlers<Routes> = {
  ...authHandlers,
  ...billingHandlers,
  ...calendarHandlers,
  ...companyHandlers,
  ...crewHandlers,
  ...customerHandlers,
  ...customerSideHandlers,
  ...dispatchHandlers,
  ...inventoryHandlers,
  ...jobHandlers,
  ...mapHandlers,
  ...mediaHandlers,
  ...messageHandlers,
  ...myJobHandlers,
  ...noteHandlers,
  ...peopleHandlers,
  ...planHandlers,
  ...serviceHandlers,
  ...templateHandlers,
  ...truckHandlers,
};

/** Every task that `enqueue` is given. */
export const tasks: Task<never>[] = [
  ...companyTasks,
  ...noticeTasks,
  sendSms,
  mailChatLink,
  mailEmployeeText,
];

export const chores: Chore[] = [...mediaChores];
