import { imported } from '../support/importing';

const lines = (...rows) => rows.join('\n');
const CLEAN = lines('Date,Odometer,Note', '2025-01-15,9135,', '2025-02-15,10240,Révision');
const READINGS = [
  ['2025-01-15', 9135],
  ['2025-02-15', 10240, 'Révision'],
];

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['bars', CLEAN.replaceAll(',', '|')],
  ['Excel’s separator line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,\n\n')],
  ['a title and a preamble', `My vehicle log\nCar:,Golf\nExported,2025-03-01,4711\n\n${CLEAN}`],
  ['a repeated header', CLEAN.replace('\n2025-02', '\nDate,Odometer,Note\n2025-02')],
  ['capitals', CLEAN.replace('Date,Odometer,Note', 'DATE,ODOMETER_READING,NOTES')],
  ['spaces before quotes', CLEAN.replace(',Révision', ', "Révision"')],
  ['Spanish headers', CLEAN.replace('Date,Odometer,Note', 'Fecha,Cuentakilómetros,Observaciones')],
  ['Italian headers', CLEAN.replace('Date,Odometer,Note', 'Data,Contachilometri,Commento')],
  ['Dutch headers', CLEAN.replace('Date,Odometer,Note', 'Datum,Tellerstand,Opmerkingen')],
  ['no header', CLEAN.replace(/^.*\n/, '')],
])('a file with %s reads as a clean one', (_, file) => {
  expect(imported(file)).toMatchObject({ readings: READINGS });
  expect(imported(file).leftOut).toEqual({});
});

describe('dates', () => {
  test.each([
    '2025-3-14',
    '2025/03/14',
    '20250314',
    '14.03.25',
    '14-3-2025',
    '3/14/2025 6:40 PM',
    '2025-03-14T23:30:00.000+0100',
    '14 Mar 2025',
    'March 14th, 2025',
    '14-MAR-25',
    'Fri, 14 March 2025 08:15',
    '14. März 2025',
    '14 de marzo de 2025',
    '14 mrt 2025',
    'vendredi 14 mars 2025 à 8h15',
    '45730',
  ])('%s is 14 March 2025', (date) => {
    expect(imported(`Date;Odometer\n${date};100`).readings).toEqual([['2025-03-14', 100]]);
  });

  test('a weekday that looks like a month is not taken for one', () => {
    expect(imported('Date;Compteur\nmar. 1 juil. 2025;100').readings).toEqual([
      ['2025-07-01', 100],
    ]);
  });

  test.each([
    ['another date', 'Date,Odo\n01/02/2025,100\n03/25/2025,200', '2025-01-02'],
    ['the header', 'Date (dd/mm/yyyy),Odo\n01/02/2025,100', '2025-02-01'],
    [
      'the export’s preamble',
      'Metadata\nVersion,Date Format\n11,M/d/yyyy\n\nFill-Up Records\nDate,Odo\n1/2/2025,100',
      '2025-01-02',
    ],
    ['its dots', 'Datum;Tacho\n01.02.2025;100', '2025-02-01'],
  ])('the order is told by %s', (_, file, day) => expect(imported(file).readings[0][0]).toBe(day));

  test('a file that mixes both orders is asked about', () => {
    expect(imported('Date,Odo\n13/01/2025,1\n01/14/2025,2\n02/03/2025,3').topic).toBe('date order');
  });
});

describe('odometers', () => {
  test.each([
    '12345',
    '12 345',
    '12.345',
    "12'345",
    '12345.9',
    '12.345,9',
    '12,345.90',
    '12345.000',
    '12345km',
    '12,345 miles',
  ])('%s is 12345', (cell) =>
    expect(imported(`Date;Odometer\n2025-01-01;${cell}`).readings).toEqual([['2025-01-01', 12345]]),
  );

  test('three decimals are told from grouping by the rest of the column', () => {
    const { readings } = imported('Date,Odo\n2025-01-01,950.000\n2025-02-01,1200.000');
    expect(readings.map(([, odometer]) => odometer)).toEqual([950, 1200]);
  });

  test.each(['-5', '1.2E+04', 'about 900', '12,345'])('%s is left out, not misread', (cell) => {
    expect(imported(`Date,Odometer\n2025-01-01,${cell}`).leftOut).toEqual({
      2: 'unreadable odometer',
    });
  });

  test('0 is a reading in a plain log, and none among costs', () => {
    expect(imported('Date,Odometer\n2025-01-01,0').readings).toHaveLength(1);
    expect(imported('Date,Odometer,Cost\n2025-01-01,0,80').leftOut).toEqual({ 2: 'no odometer' });
  });

  test.each([
    ['Date,Odometer (mi.)\n2025-01-01,5', 'mi'],
    ['Date,Odometer\n2025-01-01,5 km', 'km'],
    ['Date,Odometer\n,miles\n2025-01-01,5', 'mi'],
    ['Date,Odometer,Distance Unit\n2025-01-01,5,KILOMETER', 'km'],
    ['Date,Odometer,km\n2025-01-01,500,5', 'km'],
    ['Date,Mileage,l/100km,Price per mile\n2025-01-01,500,5,1', null],
  ])('the unit of %j is %s', (file, unit) => expect(imported(file).unit).toBe(unit));
});

describe('columns and tables', () => {
  test('trip, tyre, valuation and vehicle tables do not count', () => {
    const file = lines(
      'ROAD TRIP CSV ",."',
      'Version,Language',
      '1500,en',
      'FUEL RECORDS',
      'Odometer (mi),Trip Distance,Date,Note',
      '1000,,"2025-1-5 9:44",',
      'MAINTENANCE RECORDS',
      'Description,Date,Odometer (mi.),Cost,Note,Reminder Distance',
      'Oil,2025-2-1,1400,60,Synthetic,5000',
      'ROAD TRIPS',
      'Name,Start Date,Start Odometer (mi.),End Date,End Odometer',
      'Summer,2025-3-1,1500,2025-3-9,2500',
      'VEHICLE',
      'Name,Odometer,Units',
      'Wagon,mi,MPG',
      'TIRE LOG',
      'Name,Start Date,Start Odometer (mi.)',
      'Winter,2025-4-1,2600',
      'VALUATIONS',
      'Type,Date,Odometer,Price',
      'Trade-in,2025-5-1,3000,9000',
    );
    expect(imported(file).readings).toEqual([
      ['2025-01-05', 1000],
      ['2025-02-01', 1400, 'Synthetic'],
    ]);
  });

  test('a column named only "km" is the odometer if it rises, and a question if it holds trips', () => {
    const withKm = (...values) =>
      imported(lines('Date,km', ...values.map((km, index) => `2025-01-0${index + 1},${km}`)));
    expect(withKm(100, 180, 260, 410).readings).toHaveLength(4);
    expect(withKm(100, 80, 150, 20).topic).toBe('odometer column');
  });

  test('unknown headers lead to a question, and its answer to the readings', () => {
    const file = 'Dzień,Litry,Przebieg\n2025-01-01,40,5000';
    expect(imported(file).options.map(({ label }) => label)).toEqual(['Litry', 'Przebieg']);
    expect(imported(file, { answers: { 'odometer column': '2' } }).readings).toEqual([
      ['2025-01-01', 5000],
    ]);
  });

  test('"date added" is never taken for the date unasked', () => {
    expect(imported('date_added,odometer\n2025-01-01,5').topic).toBe('date column');
  });

  test('cars that are told apart by a number are asked about', () => {
    const file = lines(
      '_id,date,mileage,note,car_id',
      '1,2025-01-01T10:00:00.000+0100,90000,,1',
      '2,2025-01-02T10:00:00.000+0100,300,,2',
    );
    expect(imported(file).topic).toBe('car');
    expect(imported(file, { answers: { car: '2' } }).readings).toEqual([['2025-01-02', 300]]);
  });

  test('a quote that is never closed costs no other row', () => {
    expect(imported(CLEAN.replace('9135,', '9135,"16 inch')).readings).toHaveLength(2);
  });

  test('an unquoted separator never puts another column into the note', () => {
    const noteOf = (file) => imported(file).readings[0][2];
    expect(noteOf('Date,Odo,Note\n2025-01-01,5000,Coast, and back')).toBe('Coast, and back');
    expect(noteOf('Date,Odo,Station,Note\n2025-01-01,5000,Shell, Leeds,Full')).toBeUndefined();
  });
});

test.each([
  ['Latin-1', Buffer.from(CLEAN, 'latin1'), 'not-utf8'],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'not-utf8'],
  ['a workbook', 'PK\x03\x04', 'not-csv'],
  ['nothing', '', 'no-log'],
  ['only a header', 'Date,Odometer', 'no-log'],
  ['prose', 'Dear diary, today I drove.', 'no-log'],
])('%s is refused with its cause', (_, file, kind) => expect(imported(file)).toEqual({ kind }));
