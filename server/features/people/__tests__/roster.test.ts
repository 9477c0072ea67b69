import { expect } from 'vitest';
import { refusal, statusOf, test } from '@server/__tests__/college';
import { pdfOfSize } from '../../files/__tests__/samples';
import { cellXml, workbookOf } from './workbooks';

const send = (admin, bytes, apply = 'false') =>
  admin.call('POST /users/import', { query: { apply }, file: { bytes, name: 'roster' } });
const apply = (admin, bytes) => send(admin, bytes, 'true');
const namesIn = list => list.map(member => member.name);
const csvOf = (rows, separator = ',', end = '\n') => rows.map(row => row.join(separator)).join(end);

const table = [
  ['name', 'email', 'role', 'room', 'department'],
  ["Zoë O'Neil", 'zoe@college.example', 'resident', 101, 'Arts'],
  ['Tom Okafor', 'tom@college.example', 'staff', '', 'Resident Tutors'],
];
const [header, zoe, tom] = table;
const clean = csvOf(table);

test('a preview changes nothing, applying enrols, and a second import changes nothing', async ({
  admin,
  staff,
}) => {
  expect(await statusOf(send(staff, clean))).toBe(403);
  const preview = await send(admin, clean);
  expect(preview.added[0]).toEqual({
    row: 2,
    name: "Zoë O'Neil",
    email: 'zoe@college.example',
    role: 'resident',
    room: '101',
    department: 'Arts',
  });
  expect((await admin.call('GET /manage/counts')).members).toBe(4);
  expect(await apply(admin, clean)).toEqual(preview);
  expect(await apply(admin, clean)).toMatchObject({
    added: [],
    changed: [],
    unchanged: preview.added,
  });
  expect((await admin.call('GET /manage/counts')).members).toBe(6);
});

test("rosters as people save them give the clean file's result", async ({ admin }) => {
  const added = async bytes =>
    (await send(admin, bytes)).added.map(member => ({ ...member, row: 0 }));
  const split = names =>
    csvOf([
      [...names, ...header.slice(1)],
      ...[zoe, tom].map(([name, ...rest]) => [...name.split(' '), ...rest]),
    ]);
  const forms = {
    semicolons: `sep=;\r\n${csvOf(table, ';', '\r\n')}`,
    tabs: csvOf(table, '\t', '\r'),
    bom: `\uFEFF${clean}`,
    title: `BM Wing, "2027"\n\n${clean}`,
    emptyRows: csvOf(table, ',', '\n,,,,\n\n') + '\n,,,,'.repeat(100_000),
    spaces: csvOf(table, ' ,\u00A0'),
    quoted: csvOf(
      table.map(row => row.map(cell => `"${cell}"`)),
      ', '
    ),
    headings: csvOf([['Full Name', 'E-MAIL ADDRESS', 'Role', 'Room no.', 'Dept'], zoe, tom]),
    order: csvOf(table.map(row => ['x', ...row].reverse())),
    repeatedHeader: csvOf([header, zoe, header, tom]),
    firstAndLast: split(['First name', 'Last name']),
    nameAndSurname: split(['Name', 'Surname']),
    decomposed: clean.normalize('NFD'),
    letterCase: clean.replace('zoe@college', 'Zoe@College').replace('resident', 'Ｓtudent.'),
    workbook: workbookOf({ Notes: [['Ask Helen']], Roster: [['Residents 2027'], [], ...table] }),
  };
  const expected = await added(clean);
  for (const [form, bytes] of Object.entries(forms))
    expect(await added(bytes), form).toEqual(expected);
});

test('a file that is unreadable, ambiguous or too large is refused with its cause', async ({
  admin,
}) => {
  const many = count => [
    header,
    ...Array.from({ length: count }, (_, i) => [`A ${i}`, `a${i}@college.example`, '', '', '']),
  ];
  for (const [bytes, status, message] of [
    [Buffer.from(clean, 'latin1'), 422, /isn't UTF-8.*CSV UTF-8/],
    [Buffer.from(clean, 'utf16le'), 422, /isn't UTF-8/],
    [Buffer.from(`\uFEFF${clean}`, 'utf16le'), 422, /isn't UTF-8/],
    ['', 422, /header row/],
    [csvOf([zoe, tom]), 422, /header row/],
    [csvOf([header]), 422, /nobody/],
    [csvOf([[...header, 'E-mail'], zoe]), 422, /both “email” and “E-mail”/],
    [clean.replace('Tom', '"Tom'), 422, /Row 3 .* quotation mark/],
    [pdfOfSize(), 415, /\.xlsx/],
    [workbookOf({ Old: table, New: table }), 422, /“Old” and “New”/],
    [workbookOf({ Roster: table }).subarray(0, 700), 422, /damaged/],
    [workbookOf({ Roster: ' '.repeat(34_000_000) }), 413, /unpacks too large/],
    [
      workbookOf({ Roster: `<row r="1048576">${cellXml('XFD1048576', 1)}</row>` }),
      413,
      /too large/,
    ],
    [csvOf(many(10_001)), 413, /10,000 rows/],
    [workbookOf({ Roster: many(10_001) }), 413, /10,000 rows/],
  ]) {
    const refused = await refusal(send(admin, bytes));
    expect([refused.status, refused.message]).toEqual([status, expect.stringMatching(message)]);
  }
  expect((await send(admin, csvOf(many(10_000)))).added).toHaveLength(10_000);
});

test('problems come by row number, and one is enough to import nobody', async ({ admin }) => {
  const roster = `Roster\nname,email,role,room\nAl,al@college.example\n\nBo,bo@mail.example\n,cy@college.example\nDi,di@college.example,tutor\nAl,AL@college.example\nEd,ed.college.example\nFi,fi@college.example,,#N/A\nGus,gus@college.example,,East, 12\nZo\uFFFD,zo@college.example`;
  const { problems } = await send(admin, roster);
  expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      /^5 .*at college.example/,
      /^6 .*Enter a name/,
      /^7 “tutor” isn't a role/,
      /^8 .*also in row 3/,
      /^9 “ed.college.example”/,
      /^10 .*#N\/A/,
      /^11 .*more cells/,
      /^12 .*garbled/,
    ].map(words => expect.stringMatching(words))
  );
  expect(await refusal(apply(admin, roster))).toMatchObject({ status: 422, problems });
  expect((await admin.call('GET /manage/counts')).members).toBe(4);
});

test('an import never demotes, undoes a privacy choice or blanks a value', async ({
  admin,
  resident,
  counsellor,
  staff,
  neighbour,
}) => {
  await resident.call('PATCH /me', { body: { directoryVisible: false } });
  const { changed } = await apply(
    admin,
    `first name,last name,email,role,room\nMia,,RESIDENT@college.example,,W1\n,,staff@college.example,resident,\n,,counsellor@college.example,admin,\n,,${neighbour.email},staff,`
  );
  expect(changed).toMatchObject([
    { name: 'Mia Thompson', room: 'W1', before: { room: 'E214' } },
    { role: 'staff', room: 'E208' },
  ]);
  expect(await resident.call('GET /me')).toMatchObject({
    room: 'W1',
    department: 'Science',
    directoryVisible: false,
  });
  expect((await staff.call('GET /me')).role).toBe('staff');
  expect((await counsellor.call('GET /me')).role).toBe('counsellor');
  expect(await statusOf(neighbour.call('GET /me'))).toBe(401);
});

test('the missing have a role that the file holds, and leaving or returning is a separate step', async ({
  admin,
  resident,
  neighbour,
}) => {
  const setActive = (ids, active) => admin.call('POST /users/standing', { body: { ids, active } });
  const { missing } = await apply(admin, `name,email\nLinh Đặng,${neighbour.email}`);
  expect(namesIn(missing)).toEqual(['Mia Thompson']);
  expect(await statusOf(setActive([resident.id, admin.id], false))).toBe(409);
  expect((await resident.call('GET /me')).id).toBe(resident.id);

  await setActive([resident.id], false);
  expect(await statusOf(resident.call('GET /me'))).toBe(401);
  const { inactive } = await apply(admin, `name,email\nMia Thompson,${resident.email}`);
  expect(namesIn(inactive)).toEqual(['Mia Thompson']);
  expect((await admin.call('GET /users/:id', { params: resident })).active).toBe(false);
});

test("a staff member's enrolment from a roster is in their own history", async ({ admin }) => {
  await apply(admin, clean);
  const [{ id: memberId }] = (await admin.call('GET /users', { query: { q: 'Okafor' } })).items;
  expect((await admin.call('GET /audit', { query: { memberId } })).items).toMatchObject([
    { action: 'user.enrolled' },
  ]);
});
