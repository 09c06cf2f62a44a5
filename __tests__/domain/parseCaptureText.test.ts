import { parseCaptureText } from '../../src/domain/capture/parseCaptureText';

/** A Monday. */
const now = new Date('2027-01-11T10:00');
const projects = [
  { id: 'studio', title: 'Studio' },
  { id: 'move', title: 'Studio move' },
  { id: 'repair', title: 'Ремонт кухни' },
  { id: 'course', title: 'C++ (course)' },
];
const parseText = (locale, text, options = {}) =>
  parseCaptureText(text, { locale, now, projects, ...options });

it.each([
  ['en', 'Paint 3rd bedroom'],
  ['en', 'Buy sun cream'],
  ['en', 'Read chapter 5'],
  ['en', 'Look at 5 options'],
  ['en', 'Add 1/2 cup of flour'],
  ['en', 'Tidy up Monday’s notes'],
  ['en', 'Black Friday deals'],
  ['en', 'Weekly report'],
  ['en', 'Work on the second one'],
  ['en', 'Work on 1 or 2 ideas'],
  ['en', 'Morning run 400m'],
  ['en', 'Take a pill every 8 hours'],
  ['en', 'Pay on February 30'],
  ['en', 'Open https://example.test/2027-01-15/today'],
  ['en', 'Close issue #12'],
  ['es', 'Ir al mar'],
  ['es', 'Comprar las 3 entradas'],
  ['es', 'Resumen de la mañana'],
  ['es', 'Vuelo a Santo Domingo'],
  ['ru', 'Купить 3 яблока'],
  ['ru', 'Отель на 3 ночи'],
  ['ru', 'В 5 классе собрание'],
  ['ru', 'Поздравить с днём рождения'],
])('finds nothing in %s "%s"', (locale, text) => {
  expect(parseText(locale, text)).toMatchObject({ title: text, dueDate: null, phrases: [] });
});

it.each([
  ['en', 'day after tomorrow', '2027-01-13', null],
  ['ru', 'послезавтра', '2027-01-13', null],
  ['es', 'pasado mañana', '2027-01-13', null],
  ['es', 'hoy a las 11 de la mañana', '2027-01-11', '11:00'],
  ['es', 'manana a las 9', '2027-01-12', '09:00'],
  ['en', 'on Monday', '2027-01-18', null],
  ['en', 'Monday at 4', '2027-01-11', '16:00'],
  ['en', 'next Thursday', '2027-01-21', null],
  ['en', 'at 8', '2027-01-12', '08:00'],
  ['en', 'today at 8', '2027-01-11', '20:00'],
  ['en', 'tonight at 1', '2027-01-12', '01:00'],
  ['en', 'quarter to six in the evening', '2027-01-11', '17:45'],
  ['en', 'Feb 5 10 pm', '2027-02-05', '22:00'],
  ['en', 'June twenty-first', '2027-06-21', null],
  ['en', '20 to 4pm', '2027-01-11', '15:40'],
  ['es', 'a las 12 de la mañana', '2027-01-11', '12:00'],
  ['en', 'Feb 29', '2028-02-29', null],
  ['en', 'the last Tuesday of April', '2027-04-27', null],
  ['en', 'a week from Wednesday', '2027-01-20', null],
  ['en', 'a week from Monday', '2027-01-25', null],
  ['en', 'the 5th of the month', '2027-02-05', null],
  ['en', 'end of the month', '2027-01-31', null],
  ['en', '2027-04-09', '2027-04-09', null],
  ['es', 'a las 5 de la tarde', '2027-01-11', '17:00'],
  ['es', 'el jueves a las nueve menos cuarto de la noche', '2027-01-14', '20:45'],
  ['es', 'dentro de media hora', '2027-01-11', '10:30'],
  ['es', 'el treinta y uno de agosto', '2027-08-31', null],
  ['es', 'el 9/4', '2027-04-09', null],
  ['ru', 'в 5 вечера', '2027-01-11', '17:00'],
  ['ru', 'завтра в полвосьмого вечера', '2027-01-12', '19:30'],
  ['ru', 'без четверти три', '2027-01-11', '14:45'],
  ['ru', 'без двадцати пять', '2027-01-11', '16:40'],
  ['ru', 'через полтора часа', '2027-01-11', '11:30'],
  ['ru', 'двадцать первого июня', '2027-06-21', null],
  ['ru', 'через неделю в пятницу', '2027-01-22', null],
  ['ru', 'до 09.04', '2027-04-09', null],
])('reads %s "%s" as %s %s', (locale, text, dueDate, dueTime) => {
  expect(parseText(locale, text)).toMatchObject({ title: '', dueDate, dueTime });
});

it.each([
  ['ru', 'позвонить через 3 часа', { title: 'позвонить', dueTime: '13:00' }],
  [
    'en',
    'Tomorrow, call Sam at 5 about the lease',
    { title: 'call Sam about the lease', dueDate: '2027-01-12', dueTime: '17:00' },
  ],
  [
    'en',
    'Send the Friday report by 5 May.',
    { title: 'Send the Friday report.', dueDate: '2027-05-05' },
  ],
  ['en', 'Send the quote - tomorrow', { title: 'Send the quote' }],
  ['ru', '25 января — паспортный стол', { title: 'паспортный стол' }],
  ['es', 'Fecha límite: 29 de enero', { title: 'Fecha límite' }],
  ['en', 'Read chapter 5 tonight', { title: 'Read chapter 5', dueTime: '21:00' }],
  ['en', '🎂 Movie night (tomorrow)', { title: '🎂 Movie night', dueTime: null }],
  [
    'es',
    'Enviar el informe antes del viernes',
    { title: 'Enviar el informe', dueDate: '2027-01-15' },
  ],
])('separates the title of %s "%s"', (locale, text, expected) => {
  expect(parseText(locale, text)).toMatchObject(expected);
});

it.each([
  ['en', 'Gym every Monday', 'weekly:MO', '2027-01-11'],
  ['en', 'Gym every mon and wed at 7', 'weekly:MO,WE', '2027-01-13'],
  ['en', 'Gym on the 1st of every month', 'monthly:1', '2027-02-01'],
  ['es', 'Gym todos los días', 'daily', '2027-01-11'],
  ['es', 'Gym los martes y jueves', 'weekly:TU,TH', '2027-01-12'],
  ['ru', 'Gym по будням в 7:30', 'weekly:MO,TU,WE,TH,FR', '2027-01-12'],
  ['ru', 'Gym каждую субботу', 'weekly:SA', '2027-01-16'],
])('reads the repeat of %s "%s"', (locale, text, repeatRule, dueDate) => {
  expect(parseText(locale, text)).toMatchObject({ title: 'Gym', repeatRule, dueDate });
});

it.each([
  ['en', 'Gym for 1h30m', 90, null],
  ['en', 'Gym 11-1pm', 120, '11:00'],
  ['en', 'Gym from 11:00 to 12:30', 90, '11:00'],
  ['es', 'Gym durante media hora', 30, null],
  ['es', 'Gym mañana de 3 a 5', 120, '15:00'],
  ['ru', 'Gym на 45 минут', 45, null],
  ['ru', 'Gym с 9 утра до 6 вечера', 540, '09:00'],
])('reads the duration of %s "%s"', (locale, text, estimateMin, dueTime) => {
  expect(parseText(locale, text)).toMatchObject({ title: 'Gym', estimateMin, dueTime });
});

it.each([
  ['Pack #studio move', 'move'],
  ['#Studio Pack', 'studio'],
  ['Pack #StudioMove', 'move'],
  ['Pack #ремонт', 'repair'],
  ['Pack #c++ (course)', 'course'],
])('reads the project of "%s"', (text, projectId) => {
  expect(parseText('en', text)).toMatchObject({ title: 'Pack', projectId });
});

it.each([
  ['en', 'Pack !high', 3],
  ['es', 'Pack !media', 2],
  ['ru', 'Pack !низкий', 1],
  ['ru', 'Pack !high', 3],
])('reads the priority of %s "%s"', (locale, text, priority) => {
  expect(parseText(locale, text)).toMatchObject({ title: 'Pack', priority });
});

it.each([
  ['US', '2027-03-04'],
  ['GB', '2027-04-03'],
])('reads 3/4 in the order of %s', (country, dueDate) => {
  expect(parseText('en', 'Pay on 3/4', { country }).dueDate).toBe(dueDate);
});

it('puts a time without a date on defaultDate', () => {
  expect(parseText('en', 'Call at 3', { defaultDate: '2027-01-20' })).toMatchObject({
    dueDate: '2027-01-20',
    dueTime: '15:00',
  });
});
