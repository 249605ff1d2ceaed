import { describe, expect, test } from 'vitest';
import { startImportTarget } from './importFixtures.js';

const DRY_RUN = { dryRun: 'true' };
const READ_ONLY = { kind: 'measure', writable: false, minWrite: null, maxWrite: null };

const PLAIN_LIST = `name,address,type,byte order,scale,unit
"Suction pressure, main",40011,float32,CDAB,1,bar
Return flow,40013,uint16,,0.1,m³/h
Winding temperature,30005,int16,,0.1,°C
Pump P-201 running,00002,bool,,,
`;

const EUROPEAN_LIST = [
  '\uFEFFIntake register list;;;;;',
  ';;;;;',
  ' Name ;ADDRESS;Type;Byte Order;Scale;Unit',
  'Suction pressure, main;40011;FLOAT32;cdab;1;bar',
  'Return flow;40013;UInt16;;0,1;m³/h',
  ';;;;;',
  'Winding temperature;30005;Int16;;0,1;°C',
  'Pump P-201 running;00002;Bool;;;',
].join('\r\n');

const EXPECTED_TAGS = [
  {
    name: 'Suction pressure, main',
    address: '40011',
    unit: 'bar',
    options: { rawType: 'float32', byteOrder: 'CDAB', scale: 1 },
  },
  { name: 'Return flow', address: '40013', unit: 'm³/h', options: { rawType: 'uint16', scale: 0.1 } },
  { name: 'Winding temperature', address: '30005', unit: '°C', options: { rawType: 'int16', scale: 0.1 } },
  { name: 'Pump P-201 running', address: '00002', unit: '', options: {}, dataType: 'bool' },
].map((tag) => ({ dataType: 'number', ...READ_ONLY, ...tag }));

const KEPWARE_HEADER =
  'Tag Name,Address,Data Type,Respect Data Type,Client Access,Scan Rate,Scaling,Raw Low,Raw High,Scaled Low,Scaled High,Scaled Data Type,Clamp Low,Clamp High,Eng Units,Description,Negate Value';

describe('file formats', () => {
  test('an offset column of register positions is not added to the values', async () => {
    const { importFile, listTags } = await startImportTarget();

    const { body } = await importFile('name,address,offset\nFlow,40001,0\nLevel,40002,1\nSpeed,40005,4');

    expect(listTags().map(({ options }) => options.offset)).toEqual([undefined, undefined, undefined]);
    expect(body.warnings).toEqual([expect.stringContaining('register positions')]);
  });

  test.each([
    ['a plain list', PLAIN_LIST],
    ['a European spreadsheet with a title', EUROPEAN_LIST],
    ['a tab-separated list', EUROPEAN_LIST.replaceAll(';', '\t')],
    ['a list with CR line ends and a separator line', `sep=,\n${PLAIN_LIST}`.replaceAll('\n', '\r')],
  ])('%s gives the four tags', async (_format, file) => {
    const { importFile, listSettings } = await startImportTarget();

    await importFile(file).expect(200);

    expect(listSettings()).toEqual(EXPECTED_TAGS);
  });

  test('a Kepware export gives read-only tags, with linear scaling as scale and offset', async () => {
    const { importFile, listSettings } = await startImportTarget();

    await importFile(`${KEPWARE_HEADER}
"Intake.Pressure","400011",Word,1,RO,1000,Linear,4000,20000,0,10,Float,0,0,"bar","Main, before the strainer",0
"Intake.SpeedSetpoint","400012",Float,1,R/W,1000,,,,,,,,,"Hz","",
"Intake.Running","000002",Boolean,1,RO,1000,,,,,,,,,,"",`).expect(200);

    expect(listSettings()).toMatchObject([
      { ...READ_ONLY, unit: 'bar', options: { rawType: 'uint16', scale: 0.000625, offset: -2.5 } },
      { ...READ_ONLY, unit: 'Hz', options: { rawType: 'float32' } },
      { ...READ_ONLY, dataType: 'bool', address: '000002' },
    ]);
  });

  test('square-root scaling is refused rather than read as linear', async () => {
    const { importFile } = await startImportTarget();

    const { body } = await importFile(
      `${KEPWARE_HEADER}\nFlow,400011,Word,1,RO,1000,Square Root,0,100,0,10,Float,0,0,,,0`,
      DRY_RUN,
    );

    expect(body.errors).toMatchObject([{ line: 2, column: 'Scaling' }]);
  });

  test('a TIA Portal tag table gives S7 tags', async () => {
    const { importFile, listSettings } = await startImportTarget('s7');

    await importFile(`Name,Path,Data Type,Logical Address,Comment,Hmi Visible,Hmi Accessible,Hmi Writeable,Typeobject ID,Version ID
SumpLevel,Default tag table,Real,%MD14,Wet well,True,True,False,,
MixerRunning,Default tag table,Bool,%I0.1,,True,True,False,,
BatchCount,Default tag table,Int,%MW22,,True,True,True,,
Step,Default tag table,Byte,%MB30,,True,True,True,,`).expect(200);

    expect(listSettings()).toMatchObject([
      { ...READ_ONLY, address: '%MD14', options: { rawType: 'float32' } },
      { ...READ_ONLY, address: '%I0.1', dataType: 'bool' },
      { ...READ_ONLY, address: '%MW22', options: { rawType: 'int16' } },
      { ...READ_ONLY, address: '%MB30', dataType: 'number' },
    ]);
  });

  test('unknown headers can be mapped to fields', async () => {
    const { importFile, listSettings } = await startImportTarget();

    await importFile('Bezeichnung;Notiz;Adresse;Faktor\nDruck;neu;40001;0,5', {
      columns: 'name,,address,scale',
    });

    expect(listSettings()).toMatchObject([{ name: 'Druck', address: '40001', options: { scale: 0.5 } }]);
  });

  test('a preview of unknown headers lists them for mapping', async () => {
    const { importFile } = await startImportTarget();

    const { body } = await importFile('Anlage Nord\nBezeichnung;Adresse\nDruck;40001', DRY_RUN);

    expect(body.columns).toEqual([
      { header: 'Bezeichnung', field: null, example: 'Druck' },
      { header: 'Adresse', field: null, example: '40001' },
    ]);
    expect(body.errors).toMatchObject([{ line: 2, column: null }]);
  });
});

describe('errors', () => {
  const TWO_ERRORS =
    'name,address,type,unit\nReturn flow,40013,uint16,m³/h\nReturn flow,40014,uint16,m³/h\nSump level,4x00z7,uint16,%';

  test('a preview names the line and column of each', async () => {
    const { importFile } = await startImportTarget();

    const { body } = await importFile(TWO_ERRORS, DRY_RUN);

    expect(body.errors).toEqual([
      { line: 3, column: 'name', reason: 'Duplicate name: line 2 has it too.' },
      { line: 4, column: 'address', reason: expect.stringContaining('40001') },
    ]);
  });

  test('a file with errors imports nothing', async () => {
    const { importFile, listTags } = await startImportTarget();

    const { body } = await importFile(TWO_ERRORS).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual(['Line 3, name', 'Line 4, address']);
    expect(listTags()).toEqual([]);
  });

  test.each([
    ['an unquoted decimal comma', 'name,address,scale,unit\nFlow,40001,0,1,', { line: 2, column: null }],
    ['a totals row', 'name,address,scale\nFlow,40001,2\nTotal,,2', { line: 3, column: 'address' }],
    [
      'a cell after a multi-line note',
      'name,address,note\nA,40001,"x\r\ny"\nB,9,',
      { line: 4, column: 'address' },
    ],
    ['two columns for one field', 'name,address,register\nFlow,40001,40002', { line: 1, column: 'register' }],
    ['a scale of zero', 'name,address,scale\nFlow,40001,0', { line: 2, column: 'scale' }],
    ['a NUL in a name', 'name,address\nFlow\0,40001', { line: 2, column: 'name' }],
  ])('%s is reported where it is', async (_case, file, location) => {
    const { importFile } = await startImportTarget();

    const { body } = await importFile(file, DRY_RUN);

    expect(body.errors).toMatchObject([location]);
  });

  test.each([
    ['an empty file', '', 400, 'no table'],
    ['a header alone', 'name,address', 400, 'no tags'],
    ['Windows-1252 text', Buffer.from('name,unit\nTemperature,°C', 'latin1'), 400, 'CSV UTF-8'],
    ['an unclosed quote', 'name,address\n"Flow,40001\n', 400, 'quotation mark'],
    ['20,001 rows', `name,address\n${'Flow,40001\n'.repeat(20_001)}`, 413, '20,000 rows'],
    ['over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 413, '10 MB'],
  ])('%s is refused with the cause', async (_case, file, status, cause) => {
    const { importFile } = await startImportTarget();

    const response = await importFile(file, DRY_RUN);

    expect(response).toMatchObject({ status, body: { reason: expect.stringContaining(cause) } });
  });
});
