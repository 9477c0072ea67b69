// The demo college's papers.

import type { DocumentSection } from '@domain/rules/documents';
import type { PdfPage } from './pdf';

const page = (heading: string, ...paragraphs: string[]): PdfPage => ({ heading, paragraphs });

export const papers: [section: DocumentSection, title: string, content: string | PdfPage[]][] = [
  [
    'handbook',
    'Resident handbook',
    [
      page(
        'Welcome home',
        'Banksia has been home to students from every state, and from well beyond, since 1962. This handbook explains how the place runs and what we ask of each other.',
        'Your resident tutor lives on your corridor and is the first person to ask about anything. The front office is open from 8:30 am to 5 pm on weekdays.',
        'After hours, a tutor is always on duty. Their number is under Safety in Verandah.'
      ),
      page(
        'Meals',
        'Breakfast runs from 7 to 9:30 am, lunch from noon to 1:30 pm, and dinner from 5:45 to 7:15 pm. Order a late meal from the kitchen by 3 pm.',
        'Gowns are worn at formal dinner. Guests are welcome if you sign them in the day before.'
      ),
      page(
        'Your room',
        'Rooms are cleaned fortnightly. Please use picture hooks, not tape, and report anything broken with a service request.',
        'Candles, bar heaters and cooking appliances are not allowed in bedrooms.'
      ),
      page(
        'Living together',
        'Quiet hours are 10 pm to 8 am, and all day during exams.',
        'Everyone here has the right to feel safe. If something is not right, open a support case: you choose which staff can read it.'
      ),
    ],
  ],
  [
    'policy',
    'Guests and visitors',
    '## Day visitors\nVisitors are welcome from **8 am to 11 pm**. Meet them at the front gate and stay with them.\n\n## Overnight guests\n- Sign them in at the office by 5 pm.\n- A guest may stay three nights in a fortnight.\n- There are no overnight guests during Orientation or exams.',
  ],
  [
    'policy',
    'Alcohol and gatherings',
    'You may drink in your room and at licensed college events if you are 18 or over.\n\n- No glass in the quad.\n- No drinking games.\n- Tell your tutor about a gathering of more than eight people.\n\n> If a friend is unwell, call for help. Nobody is ever in trouble for doing so.',
  ],
  [
    'safety',
    'If the fire alarm sounds',
    '1. **Leave at once**, by the nearest stairs. Close your door behind you.\n2. Go to the **oval**, and stand with your corridor.\n3. Answer the roll call in Verandah, even if you are away.\n4. Wait for a warden to give the all clear.\n\nIf you see fire or smoke, call [000](tel:000).',
  ],
  [
    'safety',
    'First aid and defibrillators',
    'If someone is unconscious or struggling to breathe, call [000](tel:000) first, then the duty tutor.\n\n| Where | What |\n| --- | --- |\n| Front office | Defibrillator, first aid kit |\n| Dining Hall | Adrenaline injector, first aid kit |\n| Gym | Defibrillator, ice packs |',
  ],
  [
    'safety',
    'Emergency plan',
    [
      page(
        'Evacuation',
        'A rising whoop means leave now. Use the stairs, never the lift, and gather on the oval.',
        'If you cannot use the stairs, wait in the stairwell refuge and call 000.'
      ),
      page(
        'Lockdown',
        'Go to the nearest room that locks. Turn off the lights, silence your phone and keep away from windows until staff tell you that it is over.'
      ),
    ],
  ],
  [
    'key_document',
    'Fees and payment dates',
    [
      page(
        'Fees',
        'Fees cover your room, 21 meals a week, tutorials, internet and laundry for 38 weeks.',
        'They are due in four instalments: 1 February, 1 April, 1 July and 1 September. If money is tight, talk to the Finance office early. Bursaries are available all year.'
      ),
    ],
  ],
  [
    'key_document',
    'Residency agreement',
    [
      page(
        'Our agreement',
        'The college provides a furnished room and meals for the academic year. You agree to stay enrolled at the university, pay your fees and follow the handbook.',
        'Either of us may end this agreement with six weeks of written notice.'
      ),
    ],
  ],
  [
    'library',
    'Library hours and borrowing',
    'The library is open **all day and night** with your key card. The desk is staffed on weekdays from 10 am to 4 pm.\n\n- Borrow up to ten books for three weeks.\n- Textbooks with a red dot stay in the library.\n- Past exam papers are on the mezzanine.',
  ],
  [
    'guide',
    'Wi-Fi and printing',
    '## Wi-Fi\nJoin **Banksia** with your college account. For a console or speaker, send an IT request.\n\n## Printing\nSend your file to *Banksia Print*, then tap your key card at the printer in the library.',
  ],
  [
    'guide',
    'Using the laundry',
    'Each wing has a laundry on its ground floor. The machines are free and add their own detergent.\n\nA wash takes 40 minutes. Set a timer, and clean the lint filter after drying.',
  ],
];
