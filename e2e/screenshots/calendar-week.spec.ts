import { getZonedInstant } from '../../server/src/common/zoned-time';
import { getDailyPlanId } from '../../server/src/domain/planning';
import { test } from '../support/fixtures';

const PLANNING = ['Quarterly planning', 'Квартальное планирование', 'Planificación trimestral'];
const INTERVIEW = ['Interview', 'Собеседование', 'Entrevista'];
const SHOOT = [
  'Photography for the catalogue',
  'Фотосессия для каталога',
  'Fotografías del catálogo',
];
const CALL = ['Call with Maya', 'Созвон с Майей', 'Llamada con Maya'];
const WORKOUT = ['Workout', 'Тренировка', 'Entrenamiento'];

/** The ISO weekday, or 0 for today, the title and the times. */
const EVENTS = [
  [0, PLANNING, '10:00', '12:00'],
  [0, INTERVIEW, '10:00', '11:00'],
  [0, CALL, '10:30', '11:00'],
  [1, WORKOUT, '08:15', '09:15'],
  [2, SHOOT, '12:00', '14:00'],
  [2, CALL, '12:30', '13:45'],
  [3, PLANNING, '08:15', '09:45'],
  [4, INTERVIEW, '12:00', '12:30'],
  [4, CALL, '13:00', '13:15'],
  [5, SHOOT, '12:00', '13:30'],
  [7, CALL, '12:00', '12:30'],
  [7, WORKOUT, '12:00', '13:00'],
];

test('a crowded week', async ({
  device,
  createAccount,
  timezoneId,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount();
  const today = account.getDate(0);
  const todayWeekday = new Date(today).getUTCDay() || 7;
  for (const [weekday, title, startTime, endTime] of EVENTS) {
    const date = account.getDate(weekday && weekday - todayWeekday);
    await account.createRecord('/events', {
      title: translateText(title),
      start: getZonedInstant(date, startTime, timezoneId),
      end: getZonedInstant(date, endTime, timezoneId),
    });
  }
  const task = await account.createRecord('/tasks', {
    title: translateText(['Send the invoice', 'Отправить счёт', 'Enviar la factura']),
  });
  await account.sendRequest('PATCH', `/daily-plans/${getDailyPlanId(account.id, today)}`, {
    date: today,
    blocks: [{ start: '14:00', end: '14:45', taskId: task.id }],
  });
  await device.openApp(account);
  await device.openTab(t('calendar.title'));
  await device.page.getByRole('button', { name: task.title }).waitFor();
  await saveScreenshot('calendar-day-crowded');

  await device.pressButton(t('calendar.weekView'));
  await saveScreenshot('calendar-week-crowded');

  await device.pressButton(t('calendar.moreEntries', { entryCount: 2, startTime: '10:00' }));
  await saveScreenshot('calendar-week-more');
});
