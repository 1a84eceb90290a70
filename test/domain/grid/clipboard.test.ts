import { formatClipboardText, parseClipboardText } from '@/domain/grid/clipboard';

test('a block is copied as tab-separated lines', () => {
  expect(formatClipboardText(['DN', 'O-'])).toBe('D\tN\nO\t-');
});

test("Excel's line endings and final line break are accepted", () => {
  expect(parseClipboardText('D\tN\r\nO\tT\r\n')).toEqual({ block: ['DN', 'OT'] });
});

test("a spreadsheet's own spellings are accepted in any case", () => {
  expect(parseClipboardText('ds\t Nights \tR&R\tAL\tsick')).toEqual({ block: ['DNOLS'] });
});

test('blank and missing cells are not rostered', () => {
  expect(parseClipboardText('D\t\tD\nN')).toEqual({ block: ['D-D', 'N--'] });
});

test('the first unknown cell is reported', () => {
  expect(parseClipboardText('D\tAlex Tan\tX')).toEqual({ unknownText: 'Alex Tan' });
});
