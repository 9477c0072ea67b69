import { prefixLines, wrapSelection } from '../markdown-editing';

test('marks go inside the spaces of a selection, and come off again', () => {
  const bold = wrapSelection({ text: 'no water today', start: 3, end: 9 }, '**', '**', 'bold');
  expect(bold).toEqual({ text: 'no **water** today', start: 5, end: 10 });
  expect(wrapSelection(bold, '**', '**', 'bold').text).toBe('no water today');
});

test('a prefix goes on every selected line, and comes off again', () => {
  const { text } = prefixLines({ text: 'Bring\na hat\nwater', start: 8, end: 14 }, '- ');
  expect(text).toBe('Bring\n- a hat\n- water');
  expect(prefixLines({ text, start: 8, end: 18 }, '- ').text).toBe('Bring\na hat\nwater');
});
