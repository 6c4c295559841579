import { formatRow, listRecordings, readRecording, readTable } from './contractData';
import { inspectForecast } from '../../scripts/inspection';

it.each(listRecordings('gridpoints'))('matches every expected hour of %s', (name) => {
  const rows = inspectForecast(readRecording('gridpoints', name));

  expect(rows.map(formatRow)).toEqual(readTable(`nws/expected/gridpoints/${name}.tsv`));
});
