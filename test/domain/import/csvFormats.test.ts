import { buildSpreadsheet, importText, readError, readFixture, readSource } from './importHelpers';

function buildDaylioExport(...rows) {
  return ['full_date,time,mood,activities,note_title,note', ...rows].join('\n');
}

describe('a spreadsheet saved another way', () => {
  test.each([
    ['a byte order mark', '\ufeffdate,mood,note\n2026-01-13,4,"Tea, cake"'],
    ['semicolons', 'date;mood;note\r\n2026-01-13;4;Tea, cake\r\n'],
    ['tabs', 'date\tmood\tnote\n2026-01-13\t4\tTea, cake'],
    ['CR line endings', 'date,mood,note\r2026-01-13,4,"Tea, cake"\r'],
    ['mixed line endings', 'date,mood,note\r\n\n2026-01-13,4,"Tea, cake"\n'],
    ['a sep line', 'sep=;\ndate;mood;note\n2026-01-13;4;Tea, cake'],
    ['a title in brackets', '[2026] log\n\ndate,mood,note\n2026-01-13,4,"Tea, cake"'],
    ['spaces after separators', 'date, mood, note\n2026-01-13, 4, "Tea, cake"'],
    ['reordered columns', 'NOTES,Mood,Date\n"Tea, cake",good,2026-01-13'],
    ['a decimal mood', 'date;mood;note\n2026-01-13;4,0;Tea, cake'],
    ['a line break in a note', 'date,mood,note\n2026-01-13,4,"Tea,\r\n\r\ncake"'],
  ])('gives the same day with %s', (_variant, text) => {
    const { days, preview } = importText(text);

    expect(days).toEqual([['2026-01-13', 4, [], 'Tea, cake']]);
    expect(preview.skippedRows).toEqual([]);
  });
});

describe('spreadsheet', () => {
  test('splits every tags cell on | when one cell has it', () => {
    const text = buildSpreadsheet('2026-01-01,3,,a|b', '2026-01-02,3,,"c, d"');

    expect(importText(text).preview.newTagNames).toEqual(['a', 'b', 'c, d']);
  });

  test.each([
    ['2026-01-02,,,', 'missingMood'],
    ['2026-01-02,0,,', 'invalidMoodNumber'],
    ['2026-01-02,3.5,,', 'invalidMoodNumber'],
    [',3,,', 'missingDate'],
    ['2026-01-02,3,Tea, cake,Food', 'extraCells'],
  ])('skips the row %s as %s', (row, reason) => {
    const { days, preview } = importText(buildSpreadsheet('2026-01-01,3,,', '', row));

    expect(days).toHaveLength(1);
    expect(preview.skippedRows).toEqual([{ rowNumber: 4, reason }]);
  });

  test('names the columns that it does not read', () => {
    const { preview } = importText('date,mood,Diary,\n2026-01-01,3,Long walk,');

    expect(preview.unusedColumnNames).toEqual(['Diary']);
  });

  test('orders the notes of a day by the time after the date', () => {
    const text = buildSpreadsheet('2026-01-01 18:00,3,Evening', '2026-01-01 8:00,3,Morning');

    expect(importText(text).journal.entries[0].note).toBe('Morning · Evening');
  });

  test('counts the spellings of an unknown mood as one name, the most frequent first', () => {
    const text = buildSpreadsheet('2026-01-01,calm', '2026-01-02,Fâché', '2026-01-03,FA\u0302CHÉ');

    expect(readSource(text).questions.unknownMoods).toEqual([
      { name: 'Fâché', rowCount: 2 },
      { name: 'calm', rowCount: 1 },
    ]);
    expect(importText(text, { moods: { Fâché: 1, calm: 4 } }).days[2][1]).toBe(1);
  });

  test('never assumes the face of an unknown mood', () => {
    expect(() => importText(buildSpreadsheet('2026-01-01,constructor'))).toThrow('answers must');
  });
});

describe('stray quotes in two rows', () => {
  test.each([
    ['last', 'date,mood,note\n2026-01-01,3,"Big day\n2026-01-02,4,x\n2026-01-03,5,bought a 27"'],
    ['second', 'date;note;mood\n1.1.2026;"Big day;3\n2.1.2026;bought a 27";4'],
    ['first', 'note,date,mood\n"Big day,2026-01-01,3\nbought a 27",2026-01-02,4'],
  ])('are reported when the note is the %s column', (_position, text) => {
    expect(readError(text)).toEqual({ code: 'unmatchedQuote', rowNumber: 2 });
  });

  test.each(['2026-02-01', '2026-02-01, dentist', 'tea, cake, jam'])(
    'are not reported for a note with the line "%s"',
    (line) => {
      const { days } = importText(buildSpreadsheet(`2026-01-01,3,"Plans:\n${line}",Food`));

      expect(days).toEqual([['2026-01-01', 3, ['Food'], `Plans: ${line}`]]);
    },
  );
});

describe('Daylio', () => {
  test("names the unread columns that are not Daylio's own", () => {
    const text =
      'full_date,weekday,mood,activities,scales,tags,comment\n2026-01-01,,good,,,Food,Hi';

    expect(importText(text).preview.unusedColumnNames).toEqual(['tags', 'comment']);
  });

  test('joins the notes of one minute from the last row to the first', () => {
    const text = buildDaylioExport('2026-01-01,8:00,rad,,,Second', '2026-01-01,8:00,rad,,,First');

    expect(importText(text).journal.entries[0].note).toBe('First · Second');
  });

  test('asks about a custom mood that has the name of a Dayhue face', () => {
    const { questions } = readSource(buildDaylioExport('2026-01-01,8:00,great,,,'));

    expect(questions.unknownMoods).toEqual([{ name: 'great', rowCount: 1 }]);
  });

  test('removes formatting from a note and keeps other angle brackets', () => {
    const text = buildDaylioExport('2026-01-01,8:00,rad,,,<i>a</i> < b > c<br><br>tea &amp; <3');

    expect(importText(text).journal.entries[0].note).toBe('a < b > c tea & <3');
  });

  test('reads a file whose dates and header a spreadsheet app rewrote', () => {
    const text = 'Full Date;Mood;Activities\n13.01.2026;Rad;work | food';

    expect(importText(text).days).toEqual([['2026-01-13', 5, ['Work', 'Food'], '']]);
  });

  test('reads an old export whose year became a decimal', () => {
    const text = readFixture('daylio-2018.csv');

    expect(importText(text.replaceAll('2018', '2018.0')).days).toEqual(importText(text).days);
  });

  test('names the cause when an old export has months in another language', () => {
    const text = readFixture('daylio-2018.csv').replaceAll('June', 'giugno');

    expect(readError(text)).toEqual({
      code: 'noUsableRows',
      firstSkippedRow: { rowNumber: 2, reason: 'unknownMonthName' },
    });
  });
});
