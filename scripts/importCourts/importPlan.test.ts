import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createImportPlan } from './importPlan';
import { OSM_CREDIT } from './openStreetMap';
import { parseOptions } from './options';
import { MAX_ROW_COUNT } from './rowSelection';
import { MAX_FILE_BYTES } from './sourceFile';

const directory = mkdtempSync(join(tmpdir(), 'courts-'));
const filePath = join(directory, 'city_courts.txt');
afterAll(() => rmSync(directory, { recursive: true }));

const POINT = { type: 'Point', coordinates: [-73.5, 40.5] };
const RING = JSON.parse('[[-73.6,40.4],[-73.4,40.4],[-73.4,40.6],[-73.6,40.6],[-73.6,40.4]]');

function planFile(path, ...extraArguments) {
  return createImportPlan(parseOptions([path, '--city', 'Testville', ...extraArguments]));
}

function planImport(content, ...extraArguments) {
  writeFileSync(filePath, content);
  return planFile(filePath, ...extraArguments);
}

async function listNames(content, ...extraArguments) {
  return (await planImport(content, ...extraArguments)).courts.map(({ name }) => name);
}

function formatGeoJson(geometry, properties = { name: 'Rucker' }) {
  const features = [{ type: 'Feature', geometry, properties }];
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('formats', () => {
  test.each([
    ['commas', 'name,lat,lng\nRucker,40.5,-73.5'],
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\nRucker;40,5;-73,5'],
    ['tabs', 'NAME\tY\tX\nRucker\t40.5\t-73.5'],
    ['pipes and padding', ' Site Name | LAT | Long \n Rucker | 40.5 | −73.5 '],
    ['a byte order mark and CRLF', '\uFEFFname,lat,lon\r\nRucker,40.5,-73.5\r\n'],
    ['a title and empty rows', 'Courts, parks, gyms, 2027\n\nname;lat;lon\n;;\nRucker;40.5;-73.5'],
    ['hemispheres and minutes', 'name,lat,lon\nRucker,40°30′00″N,73.5 W'],
    ['full-width digits', 'name,lat,lon\nRucker,４０．５,－７３．５'],
    ['a combined column', 'name,Location\nRucker,"1 Main St\n(40.5, -73.5)"'],
    ['a WKT point', 'name,the_geom\nRucker,POINT (-73.5 40.5)'],
    ['a WKT polygon', `name;wkt\nRucker;POLYGON ((${RING.map((vertex) => vertex.join(' '))}))`],
    ['projected X and Y beside degrees', 'name,X,Y,lat,lon\nRucker,998000,241000,40.5,-73.5'],
    ['JSON with string coordinates', '[{"Name":"Rucker","lat":"40.5","lon":"-73.5"}]'],
    ['nested JSON', '{"results":[{"name":"Rucker","geo":{"latitude":40.5,"longitude":-73.5}}]}'],
    ['a GeoJSON point', formatGeoJson(POINT)],
    ['a GeoJSON polygon', formatGeoJson({ type: 'Polygon', coordinates: [RING] })],
    ['a GeoJSON multipolygon', formatGeoJson({ type: 'MultiPolygon', coordinates: [[RING]] })],
    [
      'GeoJSON with string coordinates',
      formatGeoJson({ type: 'Polygon', coordinates: [RING.map((vertex) => vertex.map(String))] }),
    ],
  ])('reads %s', async (_description, content) => {
    expect(await planImport(content)).toMatchObject({
      courts: [{ name: 'Rucker', lat: 40.5, lng: -73.5, city: 'Testville' }],
      skippedRows: [],
    });
  });

  test('reads the columns that the options name', async () => {
    const overrides = ['--name', 'ORT', '--lat', 'nord', '--lng', 'ost'];
    const { courts } = await planImport('Ort;Nord;Ost\nMauerpark;52,54;13,4', ...overrides);
    expect(courts).toMatchObject([{ name: 'Mauerpark', lat: 52.54, lng: 13.4 }]);
  });

  test('decodes the encoding that the option names', async () => {
    const content = Buffer.from('name,lat,lng\nCafé,40.5,-73.5', 'latin1');
    expect(await listNames(content, '--encoding', 'windows-1252')).toEqual(['Café']);
  });
});

describe('refusals', () => {
  test.each([
    ['', /file is empty/],
    ['name,lat,lng\n', /no data rows/],
    ['name,north,east\nRucker,40.5,-73.5', /--lat and --lng. The columns are: name, north, east/],
    ['name,lat,lng\n"Rucker,40.5,-73.5', /row 2: Quoted field unterminated/],
    ['name,x,y\nRucker,998000,241000', /WGS 84/],
    ['[{"lat":40.5,', /Invalid JSON/],
    ['[[40.5,-73.5]]', /holds no objects/],
    ['{"error":"Forbidden"}', /Expected a JSON array/],
    ['<?xml version="1.0"?><kml/>', /XML/],
    ['name,lat,lng\nCafé,40.5,-73.5', /--encoding/],
  ])('refuses the Latin-1 bytes of %j with %s', async (text, message) => {
    await expect(planImport(Buffer.from(text, 'latin1'))).rejects.toThrow(message);
  });

  test.each([
    ['missing.csv', /no such file/],
    ['courts.xlsx', /Export it as CSV/],
  ])('refuses the path %s', async (fileName, message) => {
    await expect(planFile(join(directory, fileName))).rejects.toThrow(message);
  });

  test.each([
    ['--name', 'sport'],
    ['--where', 'sport=basketball'],
  ])('refuses %s with an unknown column', async (...option) => {
    await expect(planImport('lat,lng\n40.5,-73.5', ...option)).rejects.toThrow(/no column "sport"/);
  });

  test('refuses a file over the size limit', async () => {
    writeFileSync(filePath, '');
    truncateSync(filePath, MAX_FILE_BYTES + 1);
    await expect(planFile(filePath)).rejects.toThrow(/limit of 50 MB/);
  });

  test('refuses more rows than the limit', async () => {
    const content = `lat,lng\n${'40.5,-73.5\n'.repeat(MAX_ROW_COUNT + 1)}`;
    await expect(planImport(content)).rejects.toThrow(/limit of 10000/);
  });

  test.each([
    [['--city', 'Berlin'], /FILE is missing/],
    [['courts.csv'], /--city is missing/],
    [['courts.csv', '--city', 'New', 'York'], /Quote values with spaces/],
    [['courts.csv', '--city', 'Berlin', '--where', 'sport'], /--where takes COLUMN=TEXT/],
    [['courts.csv', '--city', 'Berlin', '--dryrun'], /Unknown option '--dryrun'/],
  ])('refuses the arguments %j', (commandArguments, message) => {
    expect(() => parseOptions(commandArguments)).toThrow(message);
  });
});

describe('skipped rows', () => {
  test.each([
    ['Bad,,', /^no position$/],
    ['Bad,N/A,N/A', /^no position$/],
    ['Bad,0,0', /no position \(0, 0\)/],
    ['Bad,north,-73.5', /latitude "north" is not a number/],
    ['Bad,140.5,-73.5', /out of range/],
    ['Bad,40.5,73.5', /km from the file's median point/],
    ['Bad,40,5,-73,5', /5 fields for 3 columns/],
  ])('skips %s with its row number and reason', async (line, reason) => {
    const { skippedRows } = await planImport(`name,lat,lng\nAA,40.5,-73.5\nBB,40.6,-73.5\n${line}`);
    expect(skippedRows).toEqual([
      { rowNumber: 4, name: 'Bad', reason: expect.stringMatching(reason) },
    ]);
  });

  test('keeps a row 499 km from the median and skips one at 501 km', async () => {
    const content = 'name,lat,lng\nInside,5.512,10\nMedian,10,10\nOutside,14.506,10';
    expect(await listNames(content)).toEqual(['Inside', 'Median']);
  });
});

describe('filters', () => {
  const SPORTS = 'AA,40.1,-73,Tennis\nBB,40.2,-73,soccer;Basketball\nCC,40.3,-73,';

  test('--where keeps rows whose column contains the text in any letter case', async () => {
    const content = `name,lat,lng,Sport\n${SPORTS}`;
    expect(await listNames(content, '--where', 'SPORT=basket')).toEqual(['BB']);
  });

  test('keeps only basketball in OpenStreetMap data', async () => {
    expect(await listNames(`name,lat,lng,sport,osm_id\n${SPORTS}`)).toEqual(['BB']);
  });

  test('reads the sport from an hstore column', async () => {
    const content = JSON.stringify([
      { name: 'AA', lat: 40.1, lng: -73, other_tags: '"sport"=>"tennis"' },
      { name: 'BB', lat: 40.2, lng: -73, other_tags: '"lit"=>"yes","sport"=>"basketball"' },
    ]);
    expect(await listNames(content)).toEqual(['BB']);
  });

  test('keeps every row of an OpenStreetMap export that has no sport tag', async () => {
    expect(await listNames('name,lat,lng,osm_id\nAA,40.1,-73,1')).toEqual(['AA']);
  });
});

describe('merging', () => {
  test.each([
    [29, 40.50026, 1],
    [31, 40.50028, 0],
  ])('rows %i m apart (latitude %f) yield mergedCount=%i', async (_meters, lat, mergedCount) => {
    expect(await planImport(`lat,lng\n40.5,-73.5\n${lat},-73.5`)).toMatchObject({ mergedCount });
  });

  test('prefers the named row', async () => {
    expect(await listNames('name,lat,lng\n,40.5,-73.5\nRucker,40.5001,-73.5')).toEqual(['Rucker']);
  });

  test('gives distinct ids to distant rows that share a source id', async () => {
    const { courts } = await planImport('id,lat,lng\nX1,40.5,-73.5\nX1,40.6,-73.5');
    expect(courts[0].id).not.toBe(courts[1].id);
  });
});

describe('court details', () => {
  test('names unnamed courts after their street or city', async () => {
    const content = 'name,street,lat,lng\n,Main St,40.1,-73\n??,,40.2,-73\nNULL,12,40.3,-73';
    expect(await listNames(content)).toEqual([
      'Main St court',
      'Testville court',
      'Testville court 2',
    ]);
  });

  test('truncates a name to 80 characters', async () => {
    expect(await listNames(`name,lat,lng\n${'a'.repeat(81)},40,-73`)).toEqual([
      `${'a'.repeat(79)}…`,
    ]);
  });

  test('imports indoor courts as gyms', async () => {
    const { courts } = await planImport(
      'type,indoor,lat,lng\nIndoor,,1,1\n,yes,1,2\ncovered,no,1,3',
    );
    expect(courts.map(({ kind }) => kind)).toEqual(['gym', 'gym', 'park']);
  });

  test.each([
    ['Overpass JSON', '{"elements":[{"type":"way","id":7,"center":{"lat":40.5,"lon":-73.5}}]}'],
    ['Overpass GeoJSON', formatGeoJson(POINT, { '@id': 'way/7' })],
    ['a QuickOSM export', formatGeoJson(POINT, { osm_type: 'way', osm_id: '7' })],
  ])('credits OpenStreetMap for %s', async (_description, content) => {
    const { courts } = await planImport(content);
    expect(courts).toMatchObject([{ credit: OSM_CREDIT, placeRef: 'osm:way/7' }]);
  });

  test.each([
    ['the option', '[{"lat":1,"lng":1}]', ['--credit', 'NYC Parks'], 'NYC Parks'],
    ['the attribution', '{"attribution":"Parks","data":[{"lat":1,"lng":1}]}', [], 'Parks'],
    ['the file name', '[{"lat":1,"lng":1}]', [], 'city courts'],
  ])('takes the credit from %s', async (_description, content, extraArguments, credit) => {
    expect((await planImport(content, ...extraArguments)).courts).toMatchObject([{ credit }]);
  });
});
