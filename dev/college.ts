// The college that development and the tests run as, and its four test logins.

export const devCollege = {
  name: 'Banksia College',
  domains: ['college.example'],
  timeZone: 'Australia/Melbourne',
};

export const testLogins = [
  {
    id: '00000000-0000-4000-8000-000000000001',
    role: 'resident',
    name: 'Mia Thompson',
    email: 'resident@college.example',
    room: 'E214',
    department: 'Science',
  },
  {
    id: '00000000-0000-4000-8000-000000000002',
    role: 'staff',
    name: 'Sam Lee',
    email: 'staff@college.example',
    department: 'Operations',
  },
  {
    id: '00000000-0000-4000-8000-000000000003',
    role: 'counsellor',
    name: 'Grace Whitlam',
    email: 'counsellor@college.example',
    department: 'Wellbeing',
  },
  {
    id: '00000000-0000-4000-8000-000000000004',
    role: 'admin',
    name: 'Helen Marsh',
    email: 'admin@college.example',
    department: "Dean's Office",
  },
] as const;
