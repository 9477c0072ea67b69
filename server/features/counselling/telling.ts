// What the two parties to an appointment are told.

import { and, gt, lte, not } from 'drizzle-orm';
import { MINUTE } from '@domain/rules/college-time';
import { REMINDER_LEAD, startInWords } from '@domain/rules/events';
import type { Job } from '@server/platform/jobs';
import { transact } from '@server/platform/runtime';
import type { SystemTx } from '@server/platform/scope';
import { notify } from '../notifications/notify';
import { isBooked } from './queries';
import { appointments, type AppointmentRow } from './tables';

const screens = { userId: '/counselling', counsellorId: '/manage/counselling' };

export const tell = (
  tx: SystemTx,
  party: keyof typeof screens,
  appointment: AppointmentRow,
  title: string
) =>
  notify(tx, [appointment[party]], {
    category: 'cases',
    title,
    body: startInWords(tx.college.timeZone, appointment),
    link: screens[party],
  });

export const hintParties = (tx: SystemTx, { id, userId, counsellorId }: AppointmentRow) =>
  tx.emit([userId, counsellorId], 'appointments:updated', { appointmentId: id });

async function remind(tx: SystemTx) {
  const { reminded, startsAt } = appointments;
  const due = await tx.db
    .update(appointments)
    .set({ reminded: true })
    .where(
      and(
        isBooked,
        not(reminded),
        gt(startsAt, tx.now),
        lte(startsAt, new Date(+tx.now + REMINDER_LEAD))
      )
    )
    .returning();
  for (const appointment of due)
    await tell(tx, 'userId', appointment, 'Your appointment starts soon');
}

export const remindOfAppointments: Job = {
  name: 'remind of appointments',
  everyMs: MINUTE,
  run: runtime => transact(runtime, null, remind),
};
